import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';

/** A touch that travels further than this is a swipe, not a tap. */
export const SWIPE_SLOP = 16;

/** Each `distance` is from touch-down, and positive to the right. */
interface SwipeHandlers {
  canStart(distance: number): boolean;
  onMove(distance: number): void;
  /** Receives 0 when the system cancels the gesture. */
  onEnd(distance: number): void;
}

/** Returns view props that take a horizontal swipe from any control inside. */
export function useHorizontalSwipe({
  canStart,
  onMove,
  onEnd,
}: SwipeHandlers): ViewProps {
  const origin = useRef({pageX: 0, pageY: 0});
  const getDistance = ({nativeEvent}: GestureResponderEvent) =>
    nativeEvent.pageX - origin.current.pageX;

  return {
    onStartShouldSetResponderCapture({nativeEvent: {pageX, pageY}}) {
      origin.current = {pageX, pageY};
      return false;
    },
    onMoveShouldSetResponder(event) {
      const distance = getDistance(event);
      const verticalDistance = event.nativeEvent.pageY - origin.current.pageY;
      return (
        Math.abs(distance) > Math.max(SWIPE_SLOP, Math.abs(verticalDistance)) &&
        canStart(distance)
      );
    },
    // Returning true keeps a native scroll view from taking the gesture.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: event => onMove(getDistance(event)),
    onResponderRelease: event => onEnd(getDistance(event)),
    onResponderTerminate: () => onEnd(0),
  };
}
