import {StyleSheet} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';

export function SectionHeading({children}: {children: string}) {
  return (
    <Text role="heading" size={12} color="textSecondary" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
