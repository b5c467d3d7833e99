import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface Props {
  illustration: ReactNode;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({illustration, title, hint, children}: Props) {
  return (
    <View style={styles.state}>
      {illustration}
      <Text size={22} weight="black" isCentered style={styles.title}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text
          size={15}
          weight="semiBold"
          color="textSecondary"
          isCentered
          style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: 3 * spacing.xxl,
  },
  title: {paddingTop: spacing.lg},
  hint: {paddingBottom: spacing.md},
});
