import {StyleSheet, View} from 'react-native';
import {Icon, type Glyph} from 'components/Icon';
import {Text} from 'components/Text';
import {spacing, useDisplay, type ColorName} from 'theme';

export interface IconLabelProps {
  text: string;
  color: ColorName;
  glyph?: Glyph;
  isFilled?: boolean;
  size?: number;
}

/** A short status: an icon and a word, so that it never rests on color alone. */
export function IconLabel({
  text,
  color,
  glyph,
  isFilled,
  size = 12,
}: IconLabelProps) {
  const {fontScale} = useDisplay();
  return (
    <View style={styles.row}>
      {glyph && (
        <Icon
          glyph={glyph}
          size={(isFilled ? size - 3 : size) * Math.min(fontScale, 1.5)}
          color={color}
          isFilled={isFilled}
        />
      )}
      <Text size={size} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flexShrink: 1},
});
