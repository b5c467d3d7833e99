import {SWIPE_SLOP} from 'components/watch/hooks/useHorizontalSwipe';

function findScrollableAncestor(element: Element | null): Element | null {
  return element === null || getComputedStyle(element).overflowY === 'auto'
    ? element
    : findScrollableAncestor(element.parentElement);
}

/** Makes a mouse drag act as a finger: it scrolls, and it ends without a click. */
export function emulateTouchWithMouse(): void {
  let drag = {
    x: 0,
    y: 0,
    isSwipe: false,
    scrollable: null as Element | null,
    scrollTop: 0,
  };

  window.addEventListener(
    'mousedown',
    ({pageX, pageY, target}) => {
      const scrollable = findScrollableAncestor(target as Element);
      drag = {
        x: pageX,
        y: pageY,
        isSwipe: false,
        scrollable,
        scrollTop: scrollable?.scrollTop ?? 0,
      };
    },
    true,
  );
  window.addEventListener(
    'mousemove',
    ({pageX, pageY, buttons}) => {
      drag.isSwipe ||=
        buttons > 0 && Math.hypot(pageX - drag.x, pageY - drag.y) > SWIPE_SLOP;
      if (buttons > 0 && drag.isSwipe && drag.scrollable) {
        drag.scrollable.scrollTop = drag.scrollTop + drag.y - pageY;
      }
    },
    true,
  );
  // A browser scrolls clipped content, such as a sliding page, to a focused control.
  window.addEventListener(
    'scroll',
    ({target}) => {
      if (target instanceof HTMLDivElement) {
        target.scrollLeft = 0;
      }
    },
    true,
  );
  window.addEventListener(
    'click',
    event => {
      if (drag.isSwipe) {
        event.stopPropagation();
      }
      drag.isSwipe = false;
    },
    true,
  );
}
