const {test: baseTest, expect} = require('@playwright/test');

const KICKOFF = new Date('2026-10-09T19:00:00-05:00');
const TRANSITION_MS = 200;

/** Drives the preview page. Its clock advances only when a test says so. */
class Preview {
  constructor(page) {
    this.page = page;
    this.watch = page.frameLocator('#watch');
    this.phone = page.frameLocator('#phone');
  }

  /** `controls` holds select values by element id. */
  async open({controls = {}, localStorageEntries = {}} = {}) {
    await this.page.clock.install({time: KICKOFF.getTime() - 60_000});
    await this.page.clock.pauseAt(KICKOFF);
    await this.page.addInitScript(
      ([selectValues, entries]) => {
        if (sessionStorage.length === 0) {
          Object.assign(sessionStorage, {isSeeded: true}, selectValues);
          Object.assign(localStorage, entries);
        }
      },
      [controls, localStorageEntries],
    );
    await this.page.goto('/');
    await this.waitForApps();
  }

  async waitForApps() {
    await this.watch.locator('#root > *').last().waitFor();
    await this.phone.locator('#root > *').last().waitFor();
  }

  async reload() {
    await this.page.reload();
    await this.waitForApps();
  }

  /** Assigns to `watchConditions` or `phoneConditions`; see dev/fakes/conditions.ts. */
  async setConditions(role, conditions) {
    await this.page.evaluate(
      ([name, values]) => Object.assign(window.preview[name], values),
      [`${role}Conditions`, conditions],
    );
  }

  async restart(role) {
    const frame = this.page.frame(role);
    await frame.goto(frame.url());
    await this.waitForApps();
  }

  selectOption(label, value) {
    return this.page.getByLabel(label).selectOption(value);
  }

  /** Runs every timer in the interval. */
  run(durationMs) {
    return this.page.clock.runFor(durationMs);
  }

  /** Skips the interval, as when the device sleeps. */
  skip(durationMs) {
    return this.page.clock.fastForward(durationMs);
  }

  finishTransition() {
    return this.run(TRANSITION_MS);
  }

  /** A screenshot waits for a real frame; the paused clock delivers none. */
  async waitForPaint(role) {
    await this.page.locator(`#${role}`).screenshot();
  }

  async tapWatch(...names) {
    for (const name of names) {
      await this.watch.getByRole('button', {name}).last().click();
    }
  }

  async tapPhone(...names) {
    for (const name of names) {
      await this.phone.getByRole('button', {name}).last().click();
    }
  }

  async holdWatchButton(name) {
    await this.watch.getByRole('button', {name}).hover();
    await this.page.mouse.down();
    await this.run(600);
    await this.page.mouse.up();
  }

  /** `direction` is `left` or `right`. The drag starts on the clock digits. */
  async swipeWatch(direction) {
    const {x, y, width} = await this.page.locator('#watch').boundingBox();
    const [startX, endX] = direction === 'left' ? [0.8, 0.2] : [0.2, 0.8];
    await this.page.mouse.move(x + width * startX, y + width * 0.42);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * endX, y + width * 0.42, {steps: 6});
    await this.page.mouse.up();
    await this.finishTransition();
  }

  async startGame() {
    await this.tapWatch('New game', 'Start');
    await this.watch.getByTestId('game-clock').waitFor();
  }

  async startRecording() {
    await this.tapWatch('Record a foul');
    await this.finishTransition();
    await this.tapWatch('Start recording');
    await this.watch.getByText('Recording', {exact: true}).last().waitFor();
  }

  async recordFoul(durationMs) {
    await this.startRecording();
    await this.skip(durationMs);
    await this.tapWatch('Stop recording');
    await this.watch.getByText('Saved', {exact: true}).waitFor();
    await this.run(1_500);
    await this.finishTransition();
  }

  getVibrations() {
    return this.page.getByTestId('haptic-log').getByRole('listitem');
  }
}

/** Libraries that use React Native APIs which react-native-web has deprecated. */
const LIBRARY_WARNINGS = /^props\.pointerEvents is deprecated/;

const test = baseTest.extend({
  async preview({page}, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.test(message.text())) {
        problems.push(message.text());
      }
    });
    await runTest(new Preview(page));
    expect(problems, 'console warnings and errors').toEqual([]);
  },
});

module.exports = {KICKOFF, test};
