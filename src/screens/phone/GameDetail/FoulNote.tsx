import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {MAX_NOTE_CHARACTERS} from 'domain/foul';
import type {ReceivedFoul} from 'domain/receivedGame';
import {countCharacters} from 'domain/text';
import {formatFoulTime, t} from 'i18n';
import {saveNote} from 'store/phone/gameThunks';
import {usePhoneDispatch} from 'store/phone/hooks';
import {styles} from './styles';

const MIN_COUNTER_CHARACTERS = 400;

export function FoulNote({foul}: {foul: ReceivedFoul}) {
  const dispatch = usePhoneDispatch();
  const characterCount = countCharacters(foul.note);
  return (
    <>
      <TextField
        testID="foul-note"
        label={t('phone.foul.note', {foul: formatFoulTime(foul)})}
        placeholder={t('phone.foul.notePlaceholder')}
        value={foul.note}
        onChangeText={note => dispatch(saveNote(foul, note))}
        maxCharacterCount={MAX_NOTE_CHARACTERS}
        multiline
        typography={{size: 14, weight: 'semiBold'}}
        style={[styles.field, styles.note]}
      />
      {characterCount >= MIN_COUNTER_CHARACTERS && (
        <Text
          size={12}
          color={
            characterCount < MAX_NOTE_CHARACTERS ? 'textSecondary' : 'warning'
          }
          style={styles.counter}>
          {`${characterCount} / ${MAX_NOTE_CHARACTERS}`}
        </Text>
      )}
    </>
  );
}
