/**
 * Runs inside a device frame, so it can use nothing outside its own body.
 * Returns a description of each broken layout rule.
 */
function findLayoutProblems({isRound, isClockFace}) {
  const MIN_TOUCH_SIZE = 48;
  const MIN_FONT_SIZE = 12;
  const TOLERANCE = 0.5;
  const CONTROL_SELECTOR =
    '[role=button], [role=checkbox], [role=radio], [role=slider], input, textarea';

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const radius = innerWidth / 2;
  const problems = [];

  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const findScrollView = element =>
    element === null || getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScrollView(element.parentElement);
  const intersect = (first, second) => ({
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  });
  const hasArea = ({left, right, top, bottom}) =>
    right - left > TOLERANCE && bottom - top > TOLERANCE;
  const isInsideCircle = (x, y, margin = 0) =>
    Math.hypot(x - radius, y - radius) + margin <= radius + TOLERANCE;

  function reportOverlaps(kind, items) {
    const visibleBoxes = items.map(({element, box}) =>
      intersect(
        box,
        (findScrollView(element.parentElement) ?? root).getBoundingClientRect(),
      ),
    );
    items.forEach((first, firstIndex) =>
      items.slice(0, firstIndex).forEach((second, secondIndex) => {
        if (
          first.element !== second.element &&
          hasArea(
            intersect(visibleBoxes[firstIndex], visibleBoxes[secondIndex]),
          )
        ) {
          problems.push(`${kind} "${first.name}" overlaps "${second.name}"`);
        }
      }),
    );
  }

  /** One box per line, from the top of its capitals to its baseline. */
  function getTextLines(node) {
    const element = node.parentElement;
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const range = document.createRange();
    range.selectNodeContents(node);
    const elementBox = element.getBoundingClientRect();
    return [...range.getClientRects()]
      .map(({left, right, top}) => ({
        left,
        right,
        top: top + 0.3 * fontSize,
        bottom: top + 1.01 * fontSize,
      }))
      .map(box => ({
        element,
        fontSize,
        name: node.data,
        box: intersect(box, elementBox),
      }))
      .filter(line => hasArea(line.box));
  }

  const controls = [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter(isShown)
    .map(element => ({
      element,
      name: element.getAttribute('aria-label'),
      box: element.getBoundingClientRect(),
    }));
  for (const {element, name, box} of controls) {
    if (!name) {
      problems.push(`control "${element.textContent}" has no label`);
    }
    if (Math.min(box.width, box.height) < MIN_TOUCH_SIZE - TOLERANCE) {
      problems.push(`control "${name}" is ${box.width} x ${box.height}`);
    }
    if (box.left < -TOLERANCE || box.right > innerWidth + TOLERANCE) {
      problems.push(`control "${name}" extends beyond the display`);
    }
    const isCircular = Math.abs(box.width - box.height) < TOLERANCE;
    const buttonRadius = box.width / 2;
    if (
      isClockFace &&
      isCircular &&
      !isInsideCircle(
        box.left + buttonRadius,
        box.top + buttonRadius,
        buttonRadius,
      )
    ) {
      problems.push(`the circle cuts control "${name}"`);
    }
  }
  reportOverlaps('control', controls);

  const lines = [...root.querySelectorAll('div, span, h1')]
    .filter(isShown)
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '')
    .flatMap(getTextLines);
  for (const {element, fontSize, name, box} of lines) {
    if (fontSize < MIN_FONT_SIZE) {
      problems.push(`text "${name}" has font size ${fontSize}`);
    }
    const bounds = (
      element.closest(CONTROL_SELECTOR) ?? document.body
    ).getBoundingClientRect();
    if (
      box.left < bounds.left - TOLERANCE ||
      box.right > bounds.right + TOLERANCE
    ) {
      problems.push(`text "${name}" overflows its container`);
    }
    const scrollView = findScrollView(element);
    const canScroll =
      scrollView !== null &&
      scrollView.scrollHeight > scrollView.clientHeight + 1;
    // In a list, only text in the top half at the initial position has nowhere to scroll to.
    const mustFit =
      !canScroll || (scrollView.scrollTop === 0 && box.bottom < radius);
    const fitsCircle = [box.left, box.right].every(x =>
      [box.top, box.bottom].every(y => isInsideCircle(x, y)),
    );
    if (isRound && mustFit && !fitsCircle) {
      problems.push(`the circle cuts text "${name}"`);
    }
  }
  reportOverlaps('text', lines);

  return problems;
}

module.exports = {findLayoutProblems};
