import fc from 'fast-check';
import {getRemainingMs, isClockRunning} from 'domain/gameClock';
import {getHalftimeRemainingMs} from 'domain/halftime';
import {
  endHalftime,
  endQuarter,
  isFinalPeriod,
  startOvertime,
} from 'domain/periods';
import {getTeamTimeoutsLeft} from 'domain/teamTimeouts';
import {getUndoOffer} from 'domain/undo';
import * as thunks from 'store/watch/gameThunks';
import {selectActiveGame} from 'store/watch/recordsSlice';
import {advanceTimers, createDevices, launchStore} from '../support/devices';
import {ReferenceGame} from './ReferenceGame';

const OPTIONS = {quarterMin: 2, timeouts: 2, halftimeMin: 1};

const command = (type, fields = {}) =>
  fc.record({type: fc.constant(type), ...fields});
const durationMs = fc.oneof(
  fc.integer({min: 1, max: 4_000}),
  fc.integer({min: 1, max: 90_000}),
);

const COMMANDS = fc.array(
  fc.oneof(
    {weight: 4, arbitrary: command('toggle')},
    {weight: 4, arbitrary: command('suspend', {durationMs})},
    command('edit', {
      deltaMs: fc.constantFrom(-60_000, -10_000, -1_000, 1_000, 10_000, 60_000),
    }),
    command('timeout', {team: fc.constantFrom('home', 'away')}),
    command('nextPeriod'),
    command('undo'),
    command('moveWallClock', {
      deltaMs: fc.constantFrom(-3_600_000, -120_000, 2_000, 86_400_000),
    }),
    command('restart', {durationMs}),
    command('reboot', {durationMs}),
  ),
  {minLength: 20, maxLength: 80},
);

/** Applies each command to the app and to the reference. */
class Scenario {
  devices = createDevices();
  reference = new ReferenceGame(OPTIONS);
  unobservedWallClockMs = 0;

  get game() {
    return selectActiveGame(this.store.getState());
  }

  get nowMs() {
    return this.services.timeSource.getNowMs();
  }

  async launch() {
    Object.assign(this, launchStore(this.devices.watch));
    await advanceTimers();
    this.unobservedWallClockMs = 0;
  }

  dispatch(thunk) {
    const {game} = this;
    this.store.dispatch(thunk);
    if (this.game !== game) {
      this.unobservedWallClockMs = 0;
    }
  }

  toggle() {
    this.dispatch(thunks.toggleGameClock(this.nowMs));
    this.reference.toggle();
  }

  edit({deltaMs}) {
    this.dispatch(thunks.adjustCountdown(deltaMs));
    this.reference.edit(deltaMs);
  }

  timeout({team}) {
    this.dispatch(thunks.callTeamTimeout(team, this.nowMs));
    this.reference.chargeTimeout(team);
  }

  nextPeriod() {
    const activeRule = isFinalPeriod(this.game) ? startOvertime : endQuarter;
    this.dispatch(
      thunks.changePeriod(
        this.game.status === 'halftime' ? endHalftime : activeRule,
        this.nowMs,
      ),
    );
    this.reference.startNextPeriod();
  }

  /** Taps Undo while it is offered, and otherwise "Back to ..." on Home. */
  undo() {
    const offer = getUndoOffer(this.game);
    const target =
      offer !== null && this.nowMs < offer.endsAt
        ? offer.target
        : 'periodChange';
    this.dispatch(thunks.undoAction(target, this.nowMs));
    this.reference.undo();
  }

  async suspend(fields) {
    await advanceTimers(fields.durationMs);
    this.reference.elapse(fields.durationMs);
  }

  moveWallClock({deltaMs}) {
    this.devices.watch.clock.moveWallClock(deltaMs);
    this.unobservedWallClockMs += deltaMs;
  }

  async restart(fields) {
    this.devices.watch.kill();
    await this.suspend(fields);
    await this.launch();
  }

  async reboot(fields) {
    const {game, unobservedWallClockMs} = this;
    this.devices.watch.clock.reboot();
    await this.restart(fields);
    if (unobservedWallClockMs !== 0) {
      // The true elapsed time is unknowable, so the reference no longer applies.
      this.hasLostTrueTime = true;
      expect(getRemainingMs(this.game, this.nowMs)).toBeLessThanOrEqual(
        getRemainingMs(game, game.updatedAtMs),
      );
    }
  }

  getObservedState() {
    const {game, nowMs} = this;
    const isHalftime = game.status === 'halftime';
    return {
      remainingMs: isHalftime
        ? getHalftimeRemainingMs(game, nowMs)
        : getRemainingMs(game, nowMs),
      isRunning: !isHalftime && isClockRunning(game, nowMs),
      timeoutsLeft: ['home', 'away'].map(team =>
        getTeamTimeoutsLeft(game, team),
      ),
    };
  }
}

test('any sequence of actions and interruptions keeps the clock exact and in range', async () => {
  await fc.assert(
    fc.asyncProperty(COMMANDS, async commands => {
      const scenario = new Scenario();
      await scenario.launch();
      scenario.dispatch(thunks.startGame('Property', OPTIONS));

      for (const {type, ...fields} of commands) {
        await advanceTimers();
        await scenario[type](fields);
        const observed = scenario.getObservedState();
        const clockMs = getRemainingMs(scenario.game, scenario.nowMs);

        expect(clockMs >= 0 && clockMs <= 120_000).toBe(true);
        expect(
          observed.timeoutsLeft.every(count => count >= 0 && count <= 2),
        ).toBe(true);
        if (!scenario.hasLostTrueTime) {
          expect(observed).toEqual(scenario.reference.getState());
        }
      }
    }),
    {seed: 20_261_009, numRuns: 300},
  );
});
