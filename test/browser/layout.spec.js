const {expect} = require('@playwright/test');
const {findLayoutProblems} = require('./findLayoutProblems');
const {test} = require('./Preview');
const {SCREEN_STATES, inspectState} = require('./screenStates');

const WATCH_OPTIONS = {isRound: true, isClockFace: true};

for (const state of SCREEN_STATES) {
  test(`${state.title} follows the layout rules`, ({preview}) =>
    inspectState(preview, state, async size => {
      const problems = await preview.page
        .frame(state.role)
        .evaluate(findLayoutProblems, {
          isRound: state.role === 'watch',
          isClockFace: state.clockFace === true,
        });
      expect.soft(problems, `at ${size} dp`).toEqual([]);
    }));
}

test.describe('findLayoutProblems', () => {
  const faults = [
    [
      'is 40 x',
      button => (button.style.cssText += 'min-width: 0; width: 40px'),
    ],
    ['overlaps', button => (button.style.left = '70px')],
    ['has no label', button => button.removeAttribute('aria-label')],
    ['the circle cuts control', button => (button.style.left = '0')],
  ];

  for (const [expectedProblem, breakButton] of faults) {
    test(`reports "${expectedProblem}"`, async ({preview}) => {
      await preview.open();
      await preview.startGame();
      await preview.watch.getByTestId('timeout-home').evaluate(breakButton);

      const problems = await preview.page
        .frame('watch')
        .evaluate(findLayoutProblems, WATCH_OPTIONS);

      expect(problems).toContainEqual(expect.stringContaining(expectedProblem));
    });
  }
});
