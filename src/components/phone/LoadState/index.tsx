import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon} from 'components/Icon';
import {EmptyState} from 'components/phone/EmptyState';
import {TextButton} from 'components/phone/TextButton';
import {t} from 'i18n';
import {colors, spacing} from 'theme';

interface Props {
  hasFailed: boolean;
  failureMessage: string;
  onRetry(): void;
}

/** Stands in for content that is loading or has failed to load. */
export function LoadState({hasFailed, failureMessage, onRetry}: Props) {
  return hasFailed ? (
    <EmptyState
      illustration={<Icon glyph={TriangleAlert} size={48} color="warning" />}
      title={failureMessage}>
      <TextButton
        label={t('common.retry')}
        variant="primary"
        style={styles.retry}
        onPress={onRetry}
      />
    </EmptyState>
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accentText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  retry: {minWidth: 160, marginTop: spacing.md},
  spinner: {flexGrow: 1, padding: spacing.xxl},
});
