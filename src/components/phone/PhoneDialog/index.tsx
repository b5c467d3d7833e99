import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {TextButton} from 'components/phone/TextButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, createStyleHook, radii, spacing} from 'theme';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Without it the dialog has no Cancel button, and dismissing confirms. */
  onCancel?(): void;
  children?: ReactNode;
}

export function PhoneDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <ConfirmDialog onDismiss={onCancel ?? onConfirm} backdropOpacity={0.75}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <Text role="heading" size={20} weight="black">
            {title}
          </Text>
          {message !== undefined && (
            <Text size={15} weight="semiBold" color="textSecondary">
              {message}
            </Text>
          )}
          {children}
          <View style={styles.buttons}>
            {onCancel && (
              <TextButton
                label={t('common.cancel')}
                style={[styles.button, styles.cancel]}
                onPress={onCancel}
              />
            )}
            <TextButton
              label={confirmLabel}
              variant="primary"
              style={styles.button}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ConfirmDialog>
  );
}

const useStyles = createStyleHook(({fontScale}) => ({
  frame: {flex: 1, justifyContent: 'center', pointerEvents: 'box-none'},
  dialog: {
    flexGrow: 0,
    marginVertical: spacing.xxl,
    marginHorizontal: spacing.xl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  content: {gap: spacing.sm, padding: spacing.xl},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
  button: {flexGrow: 1, flexBasis: 96 * fontScale},
  cancel: {backgroundColor: colors.track},
}));
