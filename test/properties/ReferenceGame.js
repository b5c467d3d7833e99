const HALFTIME_INDEX = 2;
const FIRST_OVERTIME_INDEX = 5;

/**
 * An independent model of the rules. It counts elapsed time down, as a stadium
 * clock does, and uses no timestamp and no code from src/.
 */
export class ReferenceGame {
  /** Q1, Q2, halftime, Q3, Q4, then each overtime. */
  period;
  previousPeriod = null;
  chargedTimeouts = [];
  undoableActions = [];

  constructor(options) {
    this.options = options;
    this.period = this.createPeriod(0);
  }

  createPeriod(index) {
    const isHalftime = index === HALFTIME_INDEX;
    const minutes = isHalftime
      ? this.options.halftimeMin
      : this.options.quarterMin;
    return {index, isHalftime, remainingMs: minutes * 60_000, isRunning: false};
  }

  getTimeoutPool() {
    const {index} = this.period;
    if (index >= FIRST_OVERTIME_INDEX) {
      return {name: `overtime ${index}`, size: 1};
    }
    return {
      name: index <= HALFTIME_INDEX ? 'first half' : 'second half',
      size: this.options.timeouts,
    };
  }

  getTimeoutsLeft(team) {
    const {name, size} = this.getTimeoutPool();
    return (
      size -
      this.chargedTimeouts.filter(
        charge => charge.team === team && charge.pool === name,
      ).length
    );
  }

  getState() {
    const {remainingMs, isRunning} = this.period;
    return {
      remainingMs,
      isRunning,
      timeoutsLeft: ['home', 'away'].map(team => this.getTimeoutsLeft(team)),
    };
  }

  elapse(durationMs) {
    for (const period of [this.period, this.previousPeriod]) {
      if (period?.isRunning || period?.isHalftime) {
        period.remainingMs = Math.max(0, period.remainingMs - durationMs);
        period.isRunning &&= period.remainingMs > 0;
      }
    }
    this.undoableActions.forEach(action => (action.ageMs += durationMs));
    this.undoableActions = this.undoableActions.filter(
      action => action.ageMs < 10_000,
    );
  }

  toggle() {
    const {period} = this;
    period.isRunning =
      !period.isHalftime && period.remainingMs > 0 && !period.isRunning;
  }

  edit(deltaMs) {
    const {period} = this;
    const maxMs = (period.isHalftime ? 60 : this.options.quarterMin) * 60_000;
    period.remainingMs = Math.min(
      maxMs,
      Math.max(0, period.remainingMs + deltaMs),
    );
    period.isRunning &&= period.remainingMs > 0;
  }

  chargeTimeout(team) {
    if (!this.period.isHalftime && this.getTimeoutsLeft(team) > 0) {
      this.period.isRunning = false;
      this.chargedTimeouts.push({team, pool: this.getTimeoutPool().name});
      this.undoableActions.push({isTimeout: true, ageMs: 0});
    }
  }

  startNextPeriod() {
    this.previousPeriod = this.period;
    this.period = this.createPeriod(this.period.index + 1);
    this.undoableActions = [
      ...this.undoableActions.filter(action => action.isTimeout),
      {isTimeout: false, ageMs: 0},
    ];
  }

  undo() {
    if (this.undoableActions.pop()?.isTimeout) {
      this.chargedTimeouts.pop();
    } else if (this.previousPeriod !== null) {
      this.period = this.previousPeriod;
      this.previousPeriod = null;
    }
  }
}
