// These call the responder handlers of host views in the order that React Native
// does, so the real Pressability state machine runs.

export function createTouchEvent({
  timestamp = performance.now(),
  pageX = 96,
} = {}) {
  return {
    persist() {},
    currentTarget: {measure() {}},
    nativeEvent: {
      timestamp,
      pageX,
      pageY: 96,
      touches: [{}],
      changedTouches: [],
    },
  };
}

/** Returns false if the control is disabled. */
export function touchDown(control, event = createTouchEvent()) {
  control.props.onStartShouldSetResponderCapture?.(event);
  const acceptsTouch = control.props.onStartShouldSetResponder(event);
  if (acceptsTouch) {
    control.props.onResponderGrant?.(event);
  }
  return acceptsTouch;
}

export function touchUp(control, event = createTouchEvent()) {
  control.props.onResponderRelease(event);
}

function findSwipeViews(element) {
  if (element === null) {
    return [];
  }
  const isSwipeView =
    typeof element.type === 'string' && element.props.onMoveShouldSetResponder;
  return [...(isSwipeView ? [element] : []), ...findSwipeViews(element.parent)];
}

function findStartResponder(element) {
  const isResponder =
    typeof element.type === 'string' && element.props.onStartShouldSetResponder;
  return isResponder ? element : findStartResponder(element.parent);
}

/** Drags from `element` by `distance` and returns a function that lifts the finger. */
export function dragFrom(element, distance) {
  const control = findStartResponder(element);
  // Only the views above the current responder can take a gesture from it.
  const swipeViews = findSwipeViews(control);
  const startEvent = createTouchEvent({pageX: 0});
  const slopEvent = createTouchEvent({pageX: 20 * Math.sign(distance)});
  const endEvent = createTouchEvent({pageX: distance});

  swipeViews.forEach(view =>
    view.props.onStartShouldSetResponderCapture(startEvent),
  );
  touchDown(control, startEvent);
  const responder = swipeViews.find(view =>
    view.props.onMoveShouldSetResponder(slopEvent),
  );
  control.props.onResponderTerminate?.(slopEvent);
  responder.props.onResponderGrant(slopEvent);
  responder.props.onResponderMove(endEvent);
  return () => responder.props.onResponderRelease(endEvent);
}
