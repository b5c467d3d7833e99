import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'components/phone/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, spacing, useDisplay} from 'theme';

/** The header does not scroll, so its title must leave room for the content. */
const MAX_TITLE_FONT_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({title, leading, trailing}: HeaderProps) {
  const navigation = useNavigation();
  const {fontScale} = useDisplay();
  return (
    <View style={styles.header}>
      {leading ?? (
        <IconButton
          label={t('phone.back')}
          glyph={ChevronLeft}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        size={19 * Math.min(1, MAX_TITLE_FONT_SCALE / fontScale)}
        weight="black"
        numberOfLines={fontScale > 1 ? 1 : 2}
        style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.background,
    boxShadow: `0 4px 18px ${colors.accentGlow}`,
    zIndex: 1,
  },
  title: {flex: 1, minWidth: 0, paddingHorizontal: spacing.xs},
});
