import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type Glyph} from 'components/Icon';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface Props {
  glyph: Glyph;
  title: string;
  detail?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function InfoRow({glyph, title, detail, children}: Props) {
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} size={22} color="highlight" />
      <View style={styles.text}>
        <Text size={15}>{title}</Text>
        {detail !== undefined && (
          <Text size={13} weight="semiBold" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1, gap: 2},
});
