const {test} = require('./Preview');
const {SCREEN_STATES, inspectState} = require('./screenStates');

for (const state of SCREEN_STATES) {
  test(state.title, ({preview}) =>
    inspectState(preview, state, size =>
      preview.page
        .locator(`#${state.role}`)
        .screenshot({path: `screenshots/${size}/${state.title}.png`}),
    ),
  );
}
