import type {ReactNode} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {SwipeBack} from 'components/watch/SwipeBack';
import {useIsVisible} from 'components/watch/Visibility';

interface Props {
  onDismiss(): void;
  children: ReactNode;
}

export function WatchDialog({onDismiss, children}: Props) {
  // A modal is its own window, which would cover the dimmed face.
  if (!useIsVisible()) {
    return null;
  }
  return (
    <ConfirmDialog onDismiss={onDismiss} backdropOpacity={1}>
      <SwipeBack onBack={onDismiss}>{children}</SwipeBack>
    </ConfirmDialog>
  );
}
