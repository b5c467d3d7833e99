import fc from 'fast-check';
import {
  endHalftime,
  endQuarter,
  isFinalPeriod,
  startOvertime,
} from 'domain/periods';
import {PLAY_ALERT_CHOICES_SEC} from 'domain/settings';
import {settingsChanged} from 'store/shared/settingsSlice';
import * as thunks from 'store/watch/gameThunks';
import {playClockReset} from 'store/watch/playClockSlice';
import {selectActiveGame} from 'store/watch/recordsSlice';
import {advanceTimers, createDevices, launchStore} from '../support/devices';
import {ReferenceGame} from './ReferenceGame';

const OPTIONS = {quarterMin: 1, timeouts: 3, halftimeMin: 1};
const EXPIRY_DURATIONS_MS = {triplePulse: 920, longLong: 1_750};
const EXPIRY_GAP_MS = 200;

const STEPS = fc.array(
  fc.record({
    action: fc.constantFrom(
      'toggle',
      'toggle',
      'play25',
      'play40',
      'reset',
      'timeout',
      'edit',
      'nextPeriod',
      'settings',
    ),
    playAlertsSec: fc.subarray(PLAY_ALERT_CHOICES_SEC),
    // Whole seconds make deadlines coincide; the others make them interleave.
    waitMs: fc.oneof(
      fc.integer({min: 1, max: 45}).map(seconds => seconds * 1_000),
      fc.integer({min: 1, max: 45_000}),
    ),
  }),
  {minLength: 10, maxLength: 40},
);

/** Lists the alerts that fall due, by watching the reference's counts cross them. */
class ReferenceAlerts {
  game = new ReferenceGame(OPTIONS);
  playClockMs = 0;
  playAlertsSec = [10, 5];
  nowMs = 0;
  dueAlerts = [];

  addAlertIfCrossed(pattern, remainingMs, waitMs) {
    if (remainingMs > 0 && remainingMs <= waitMs) {
      this.dueAlerts.push({pattern, atMs: this.nowMs + remainingMs});
    }
  }

  elapse(waitMs) {
    const {isRunning, isHalftime, remainingMs} = this.game.period;
    this.addAlertIfCrossed('triplePulse', this.playClockMs, waitMs);
    this.addAlertIfCrossed(
      'longLong',
      isRunning || isHalftime ? remainingMs : 0,
      waitMs,
    );
    for (const seconds of this.playAlertsSec) {
      this.addAlertIfCrossed(
        'gentleTap',
        this.playClockMs - seconds * 1_000,
        waitMs,
      );
    }
    this.game.elapse(waitMs);
    this.playClockMs = Math.max(0, this.playClockMs - waitMs);
    this.nowMs += waitMs;
  }

  /** An alert enabled at its exact deadline is still due. */
  setPlayAlerts(playAlertsSec) {
    const isDue = playAlertsSec.includes(this.playClockMs / 1_000);
    if (isDue && !this.playAlertsSec.includes(this.playClockMs / 1_000)) {
      this.dueAlerts.push({pattern: 'gentleTap', atMs: this.nowMs});
    }
    this.playAlertsSec = playAlertsSec;
  }

  edit(deltaMs) {
    const {isRunning, isHalftime, remainingMs} = this.game.period;
    if (
      (isRunning || isHalftime) &&
      remainingMs > 0 &&
      remainingMs + deltaMs <= 0
    ) {
      this.dueAlerts.push({pattern: 'longLong', atMs: this.nowMs});
    }
    this.game.edit(deltaMs);
  }

  /** An expiry waits for the previous one, and a tap during an expiry is dropped. */
  getExpectedVibrations() {
    let expiryEndMs = -Infinity;
    return this.dueAlerts
      .sort((first, second) => first.atMs - second.atMs)
      .flatMap(({pattern, atMs}) => {
        if (pattern === 'gentleTap') {
          return atMs < expiryEndMs ? [] : [{pattern, atMs}];
        }
        const startMs = Math.max(atMs, expiryEndMs + EXPIRY_GAP_MS);
        expiryEndMs = startMs + EXPIRY_DURATIONS_MS[pattern];
        return [{pattern, atMs: startMs}];
      });
  }
}

function applyStep({action, playAlertsSec}, {dispatch, getState}, reference) {
  const nowMs = Date.now();
  switch (action) {
    case 'toggle':
      dispatch(thunks.toggleGameClock(nowMs));
      return reference.game.toggle();
    case 'play25':
    case 'play40':
      reference.playClockMs = Number(action.slice(4)) * 1_000;
      return dispatch(
        thunks.startPlayClock(reference.playClockMs / 1_000, nowMs),
      );
    case 'reset':
      reference.playClockMs = 0;
      return dispatch(playClockReset());
    case 'timeout':
      if (
        !reference.game.period.isHalftime &&
        reference.game.getTimeoutsLeft('home') > 0
      ) {
        reference.playClockMs = 0;
      }
      dispatch(thunks.callTeamTimeout('home', nowMs));
      return reference.game.chargeTimeout('home');
    case 'edit':
      dispatch(thunks.adjustCountdown(-10_000));
      return reference.edit(-10_000);
    case 'nextPeriod': {
      const game = selectActiveGame(getState());
      const activeRule = isFinalPeriod(game) ? startOvertime : endQuarter;
      dispatch(
        thunks.changePeriod(
          game.status === 'halftime' ? endHalftime : activeRule,
          nowMs,
        ),
      );
      reference.playClockMs = 0;
      return reference.game.startNextPeriod();
    }
    case 'settings':
      reference.setPlayAlerts(playAlertsSec);
      return dispatch(settingsChanged({playAlertsSec}));
  }
}

test('each due alert plays once at its deadline, and no cancelled alert plays', async () => {
  await fc.assert(
    fc.asyncProperty(STEPS, async steps => {
      const {watch, vibrations} = createDevices();
      const {store} = launchStore(watch);
      const reference = new ReferenceAlerts();
      const startMs = Date.now();
      await advanceTimers();
      store.dispatch(thunks.startGame('Property', OPTIONS));

      for (const step of [...steps, {action: 'none', waitMs: 120_000}]) {
        applyStep(step, store, reference);
        reference.elapse(step.waitMs);
        await advanceTimers(step.waitMs);
      }

      const playedAlerts = vibrations
        .filter(
          ({pattern}) =>
            pattern === 'gentleTap' || pattern in EXPIRY_DURATIONS_MS,
        )
        .map(({pattern, atMs}) => ({pattern, atMs: atMs - startMs}));
      expect(playedAlerts).toEqual(reference.getExpectedVibrations());
    }),
    {seed: 20_261_009, numRuns: 300},
  );
});
