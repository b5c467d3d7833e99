const {PHONE_STATES} = require('./phoneStates');
const {createStorageEntries} = require('./seeds');
const {WATCH_STATES} = require('./watchStates');

const SIZE_CONTROLS = {
  watch: {label: 'Watch size', sizes: ['192', '227']},
  phone: {label: 'Phone width', sizes: ['360', '412']},
};

/** Every state at the default and at the largest font scale. */
const SCREEN_STATES = [
  ...WATCH_STATES.map(state => ({...state, role: 'watch'})),
  ...PHONE_STATES.map(state => ({...state, role: 'phone'})),
].flatMap(state => [
  {...state, fontScale: '1', title: `${state.role}-${state.name}`},
  {...state, fontScale: '2', title: `${state.role}-${state.name}-large-text`},
]);

async function openState(preview, state) {
  const {role, text, steps = [], link = 'ok', fontScale} = state;
  await preview.open({
    controls: {link, 'font-scale': fontScale},
    localStorageEntries: createStorageEntries(state),
  });
  for (const step of steps) {
    await step(preview);
  }
  const marker = text
    ? preview[role].getByText(text)
    : preview[role].getByRole('progressbar');
  await marker
    .and(preview[role].locator(':not([aria-hidden=true] *)'))
    .last()
    .waitFor();
  await preview.page.frame(role).evaluate(() => document.fonts.ready);
}

/** Opens `state` and calls `inspect(size)` at each display size of its device. */
async function inspectState(preview, state, inspect) {
  const {label, sizes} = SIZE_CONTROLS[state.role];
  await openState(preview, state);
  for (const size of sizes) {
    await preview.selectOption(label, size);
    await preview.waitForPaint(state.role);
    await preview.finishTransition();
    await preview.waitForPaint(state.role);
    await inspect(size);
  }
}

module.exports = {SCREEN_STATES, inspectState};
