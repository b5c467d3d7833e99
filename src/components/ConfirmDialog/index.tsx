import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {colors, TRANSITION_MS} from 'theme';

interface Props {
  /** Called for the back button, a tap outside and a system dismissal. */
  onDismiss(): void;
  backdropOpacity: number;
  children: ReactNode;
}

/**
 * The modal window of both devices' dialogs. It is open while mounted, so that
 * no closing animation swallows the next tap.
 */
export function ConfirmDialog({onDismiss, backdropOpacity, children}: Props) {
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={TRANSITION_MS}
      customBackdrop={
        <Pressable aria-hidden style={styles.backdrop} onPress={onDismiss} />
      }
      backdropOpacity={backdropOpacity}
      backdropTransitionInTiming={TRANSITION_MS}
      onBackButtonPress={onDismiss}
      statusBarTranslucent
      style={styles.modal}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.background},
});
