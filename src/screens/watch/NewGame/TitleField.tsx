import {useState} from 'react';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {TimedButton} from 'components/watch/TimedButton';
import {MAX_TITLE_CHARACTERS} from 'domain/game';
import {t} from 'i18n';
import {radii} from 'theme';
import {useStyles} from './styles';

interface Props {
  /** The title that the game will get. */
  title: string;
  typedTitle: string;
  onChange(typedTitle: string): void;
}

/** A button until tapped, because a text input keeps swipes to itself. */
export function TitleField({title, typedTitle, onChange}: Props) {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);

  return isEditing ? (
    <TextField
      label={t('watch.setup.title')}
      placeholder={t('watch.setup.title')}
      value={typedTitle}
      onChangeText={onChange}
      onBlur={() => setIsEditing(false)}
      maxCharacterCount={MAX_TITLE_CHARACTERS}
      autoFocus
      autoCapitalize="words"
      returnKeyType="done"
      typography={{size: 12, isCentered: true}}
      style={[styles.title, styles.titleInput]}
    />
  ) : (
    <TimedButton
      label={t('watch.setup.editTitle', {title})}
      borderRadius={radii.lg}
      style={styles.title}
      onTap={() => setIsEditing(true)}>
      <Text size={12} isCentered>
        {title}
      </Text>
    </TimedButton>
  );
}
