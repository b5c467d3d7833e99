import {useLayoutEffect, useRef, useState} from 'react';
import {PanResponder} from 'react-native';

/** A touch that travels further than this is a swipe, not a tap. */
export const SWIPE_SLOP = 16;

interface SwipeHandlers {
  canStart(distance: number): boolean;
  onMove(distance: number): void;
  /** Receives 0 for both values when the system cancels the gesture. */
  onEnd(distance: number, velocity: number): void;
}

/** Returns view props that take a horizontal swipe from any control inside. */
export function useHorizontalSwipe(handlers: SwipeHandlers) {
  const latestHandlers = useRef(handlers);
  useLayoutEffect(() => {
    latestHandlers.current = handlers;
  });

  const [panResponder] = useState(() => {
    // PanResponder restarts `dx` at the grant, which would drop the slop.
    let grantDistance = 0;
    return PanResponder.create({
      onMoveShouldSetPanResponder(_event, {dx, dy}) {
        grantDistance = dx;
        return (
          Math.abs(dx) > Math.max(SWIPE_SLOP, Math.abs(dy)) &&
          latestHandlers.current.canStart(dx)
        );
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, {dx}) =>
        latestHandlers.current.onMove(grantDistance + dx),
      onPanResponderRelease: (_event, {dx, vx}) =>
        latestHandlers.current.onEnd(grantDistance + dx, vx),
      onPanResponderTerminate: () => latestHandlers.current.onEnd(0, 0),
    });
  });
  return panResponder.panHandlers;
}
