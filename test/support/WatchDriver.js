import {WatchApp} from 'app/WatchApp';
import {AppDriver, performAction, advanceTime} from './AppDriver';
import {dragFrom} from './touchEvents';

const WINDOW = {width: 192, height: 192, scale: 2, fontScale: 1};

export class WatchDriver extends AppDriver {
  constructor(device, vibrations) {
    super(device, WatchApp, WINDOW);
    this.vibrations = vibrations;
  }

  /** Returns and clears the names of the patterns played so far. */
  takePatterns() {
    return this.vibrations.splice(0).map(vibration => vibration.pattern);
  }

  swipe(distance, target) {
    const control = target
      ? this.getControl(target)
      : this.view.getAllByRole('button').at(-1);
    return this.swipeFrom(control, distance);
  }

  async swipeFrom(element, distance) {
    let release;
    await performAction(() => (release = dragFrom(element, distance)));
    await performAction(release);
  }

  swipeLeft(target) {
    return this.swipe(-100, target);
  }

  swipeRight(target) {
    return this.swipe(100, target);
  }

  setDimmed(isDimmed) {
    return performAction(() => this.device.session.emitAmbientUpdate(isDimmed));
  }

  startGame() {
    return this.tap('New game', 'Start');
  }

  tapClock() {
    return this.tap(/^(Start|Stop) game clock$/);
  }

  getClock() {
    return this.getText('game-clock');
  }

  getPeriod() {
    return this.getText('quarter-button').replace('Quarter', '');
  }

  getTimeoutsLeft() {
    return ['timeout-home', 'timeout-away'].map(testId =>
      Number(this.getText(testId).at(-1)),
    );
  }

  async runClock(durationMs) {
    await this.tapClock();
    await advanceTime(durationMs);
    await this.tapClock();
  }

  openEditor() {
    return this.hold(/^(Start|Stop) game clock$/, 500);
  }

  /** From Q1. */
  advanceToQuarter(quarter) {
    const taps = ['quarter-button', 'quarter-button', 'Skip', 'quarter-button'];
    return this.tap(...taps.slice(0, {2: 1, 3: 3, 4: 4}[quarter]));
  }

  /** From Q1. It leaves the review screen open. */
  async finishGame() {
    await this.advanceToQuarter(4);
    await this.tap('quarter-button', 'End game');
  }

  startRecording() {
    return this.tap('mic-button', 'record-button');
  }

  async recordFoul(durationMs) {
    await this.startRecording();
    await advanceTime(durationMs);
    await this.tap('record-button');
    await advanceTime(1_500);
  }

  /** From the game clock. */
  async openReview() {
    await this.swipeRight();
    await this.tap('Review');
  }

  getFoulLabels() {
    return this.getTexts(/^(Q|OT).* · \d:\d\d$/);
  }
}
