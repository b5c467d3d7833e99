import {useState} from 'react';
import {PhoneDialog} from 'components/phone/PhoneDialog';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {MAX_TITLE_CHARACTERS} from 'domain/game';
import {countCharacters} from 'domain/text';
import {t} from 'i18n';
import {styles} from './styles';

interface Props {
  title: string;
  onRename(title: string): void;
  onCancel(): void;
}

export function RenameDialog({title, onRename, onCancel}: Props) {
  const [typedTitle, setTypedTitle] = useState(title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = typedTitle.trim() === '';
  const showsError = hasSubmitted && isBlank;

  function submitTitle() {
    setHasSubmitted(true);
    if (!isBlank) {
      onRename(typedTitle.trim());
    }
  }

  return (
    <PhoneDialog
      title={t('phone.detail.rename')}
      confirmLabel={t('phone.detail.save')}
      onConfirm={submitTitle}
      onCancel={onCancel}>
      <Text size={13} weight="semiBold" color="textSecondary">
        {t('phone.detail.title')}
      </Text>
      <TextField
        label={t('phone.detail.title')}
        value={typedTitle}
        onChangeText={setTypedTitle}
        onSubmitEditing={submitTitle}
        maxCharacterCount={MAX_TITLE_CHARACTERS}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        typography={{size: 16}}
        style={[
          styles.field,
          styles.titleField,
          showsError && styles.invalidField,
        ]}
      />
      {showsError ? (
        <Text role="alert" size={13} color="accentText">
          {t('phone.detail.titleRequired')}
        </Text>
      ) : (
        <Text
          size={13}
          weight="semiBold"
          color="textSecondary"
          style={styles.counter}>
          {`${countCharacters(typedTitle)} / ${MAX_TITLE_CHARACTERS}`}
        </Text>
      )}
    </PhoneDialog>
  );
}
