import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {IconLabel} from 'components/IconLabel';
import {Header, type HeaderProps} from 'components/phone/Header';
import {t} from 'i18n';
import {usePhoneSelector} from 'store/phone/hooks';
import {selectIsSaveFailing} from 'store/shared/noticesSlice';
import {colors, radii, spacing} from 'theme';

/** The frame of each route: safe areas, keyboard, header and save warning. */
export function PhoneScreen({
  children,
  ...headerProps
}: HeaderProps & {children: ReactNode}) {
  const isSaveFailing = usePhoneSelector(selectIsSaveFailing);
  return (
    <SafeAreaView style={screenStyles.frame}>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={screenStyles.frame}>
        <Header {...headerProps} />
        {isSaveFailing && (
          <View role="alert" style={screenStyles.saveWarning}>
            <IconLabel
              glyph={TriangleAlert}
              color="warning"
              size={14}
              text={t('common.saveFailing')}
            />
          </View>
        )}
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export const screenStyles = StyleSheet.create({
  frame: {flex: 1},
  /** For the content container of a screen's scroll view. */
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xl,
  },
  saveWarning: {
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.warningTint,
  },
});
