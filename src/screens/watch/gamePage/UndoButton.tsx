import {Text} from 'components/Text';
import {TapGuard} from 'components/watch/TapGuard';
import {TimedButton} from 'components/watch/TimedButton';
import {t} from 'i18n';
import {useFaceStyles} from './useFaceStyles';
import type {Undo} from './useUndo';

export function UndoButton({undo: {offer, isGuarded}}: {undo: Undo}) {
  const styles = useFaceStyles();
  if (offer === null) {
    return isGuarded ? <TapGuard style={styles.undoButton} /> : null;
  }
  return (
    <TimedButton
      testID="undo-button"
      label={t('watch.undo.label', {action: offer.actionName})}
      variant="highlight"
      style={styles.undoButton}
      onTap={offer.accept}>
      <Text size={12} weight="black" color="background">
        {t('watch.undo.title')}
      </Text>
      <Text size={12} weight="semiBold" color="background" isFixedSize>
        {offer.actionName}
      </Text>
    </TimedButton>
  );
}
