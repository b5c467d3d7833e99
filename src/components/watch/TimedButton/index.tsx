import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import {SWIPE_SLOP} from 'components/watch/hooks/useHorizontalSwipe';
import {useWatchServices} from 'services/ServicesContext';

export interface TimedButtonProps extends ButtonProps {
  /** Called on release with the time at which the finger touched down. */
  onTap(atMs: number): void;
}

/** A button that neither a long press nor a swipe activates. */
export function TimedButton({
  onTap,
  onLongPress = () => undefined,
  ...buttonProps
}: TimedButtonProps) {
  const {timeSource} = useWatchServices();
  const touchDown = useRef<{atMs: number; x: number; y: number} | null>(null);

  function resetTouchDown() {
    touchDown.current = null;
    return false;
  }

  function recordTouchDown({nativeEvent}: GestureResponderEvent) {
    // `onPressIn` fires again when the finger re-enters the button.
    touchDown.current ??= {
      atMs: timeSource.convertTouchTimestamp(nativeEvent.timestamp),
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
    };
  }

  function commitTap({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    const start = touchDown.current;
    resetTouchDown();
    // An accessibility click has no position and no touch-down.
    if (start?.x === undefined || pageX === undefined) {
      onTap(timeSource.getNowMs());
    } else if (Math.hypot(pageX - start.x, pageY - start.y) <= SWIPE_SLOP) {
      onTap(start.atMs);
    }
  }

  return (
    <Button
      onStartShouldSetResponderCapture={resetTouchDown}
      onPressIn={recordTouchDown}
      onPress={commitTap}
      onLongPress={onLongPress}
      {...buttonProps}
    />
  );
}
