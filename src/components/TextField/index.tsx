import {TextInput, type TextInputProps} from 'react-native';
import {useTextStyle, type Typography} from 'components/Text/useTextStyle';
import {limitTextEdit} from 'domain/text';
import {colors} from 'theme';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Unlike `maxLength`, this never cuts inside a character. */
  maxCharacterCount: number;
  typography: Typography;
}

export function TextField({
  label,
  value,
  onChangeText,
  maxCharacterCount,
  typography,
  style,
  ...inputProps
}: Props) {
  const textStyle = useTextStyle(typography);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      cursorColor={colors.accentText}
      selectionColor={colors.accentBorder}
      placeholderTextColor={colors.textSecondary}
      value={value}
      onChangeText={text =>
        onChangeText(limitTextEdit(value, text, maxCharacterCount))
      }
      style={[textStyle, style]}
      {...inputProps}
    />
  );
}
