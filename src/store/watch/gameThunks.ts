import {v4 as createUuid} from 'uuid';
import {createGame, markChanged, type Game, type Team} from 'domain/game';
import {adjustClock, toggleClock} from 'domain/gameClock';
import {adjustHalftime} from 'domain/halftime';
import type {HapticPattern} from 'domain/hapticPatterns';
import {revertPeriodChange} from 'domain/periods';
import type {PlayClockLengthSec} from 'domain/playClock';
import type {GameOptions} from 'domain/settings';
import {chargeTeamTimeout, refundTeamTimeout} from 'domain/teamTimeouts';
import {clearUndoHistory, type UndoOffer} from 'domain/undo';
import {playPattern} from './hapticThunks';
import {playClockReset, playClockStarted} from './playClockSlice';
import {recordingResultDismissed} from './recordingSlice';
import {stopRecording} from './recordingThunks';
import {gameUpdated, selectActiveGame, selectGames} from './recordsSlice';
import type {WatchThunk} from './rootReducer';

/** A function of `domain`. It returns null to refuse the action. */
export type GameRule = (game: Game, atMs: number) => Game | null;

/**
 * Applies `rule` to the game in progress, or else to the latest game. Returns
 * the changed game, or null after playing the refusal pattern.
 */
function applyRule(
  rule: GameRule,
  atMs: number,
  pattern?: HapticPattern,
): WatchThunk<Game | null> {
  return (dispatch, getState) => {
    const game = selectActiveGame(getState()) ?? selectGames(getState()).at(0);
    const changedGame = game === undefined ? null : rule(game, atMs);
    if (changedGame === null) {
      dispatch(playPattern('shortBuzz'));
      return null;
    }
    dispatch(gameUpdated({game: markChanged(changedGame, atMs), atMs}));
    if (pattern !== undefined) {
      dispatch(playPattern(pattern));
    }
    return changedGame;
  };
}

/** Does nothing while another game is in progress. */
export function startGame(title: string, options: GameOptions): WatchThunk {
  return (dispatch, getState, {timeSource}) => {
    if (selectActiveGame(getState()) !== undefined) {
      return;
    }
    const latestGame = selectGames(getState()).at(0);
    if (latestGame !== undefined) {
      dispatch(gameUpdated({game: clearUndoHistory(latestGame)}));
    }
    // No stored deadline is reachable now that the latest game cannot reopen.
    timeSource.alignWithWallClock();
    const sequenceNumber = (latestGame?.sequenceNumber ?? 0) + 1;
    const game = createGame(
      {...options, id: createUuid(), title, sequenceNumber},
      timeSource.getNowMs(),
    );
    dispatch(gameUpdated({game, fouls: []}));
  };
}

export function toggleGameClock(atMs: number): WatchThunk {
  return dispatch => {
    const game = dispatch(applyRule(toggleClock, atMs));
    if (game !== null) {
      dispatch(playPattern(game.clockRunning ? 'singleClick' : 'doubleClick'));
    }
  };
}

/** Adjusts the game clock, or the countdown during halftime. False at a limit. */
export function adjustCountdown(deltaMs: number): WatchThunk<boolean> {
  return (dispatch, _getState, {timeSource}) => {
    const rule: GameRule = (game, atMs) =>
      game.status === 'halftime'
        ? adjustHalftime(game, deltaMs, atMs)
        : adjustClock(game, deltaMs, atMs);
    return dispatch(applyRule(rule, timeSource.getNowMs())) !== null;
  };
}

export function callTeamTimeout(team: Team, atMs: number): WatchThunk {
  return dispatch => {
    const rule: GameRule = game => chargeTeamTimeout(game, team, atMs);
    if (dispatch(applyRule(rule, atMs, 'doubleClick')) !== null) {
      dispatch(playClockReset());
    }
  };
}

/** `rule` is one of the period changes in `domain/periods`. */
export function changePeriod(rule: GameRule, atMs: number): WatchThunk {
  return dispatch => {
    const game = dispatch(applyRule(rule, atMs, 'longShort'));
    if (game !== null) {
      dispatch(playClockReset());
    }
    if (game?.status === 'ended') {
      dispatch(stopRecording());
      dispatch(recordingResultDismissed());
    }
  };
}

export function undoAction(
  target: UndoOffer['target'],
  atMs: number,
): WatchThunk {
  return dispatch => {
    dispatch(
      target === 'teamTimeout'
        ? applyRule(refundTeamTimeout, atMs, 'singleClick')
        : applyRule(revertPeriodChange, atMs, 'longShort'),
    );
  };
}

export function startPlayClock(
  lengthSec: PlayClockLengthSec,
  atMs: number,
): WatchThunk {
  return dispatch => {
    dispatch(playClockStarted({lengthSec, atMs}));
    dispatch(playPattern(lengthSec === 40 ? 'singleClick' : 'doubleClick'));
  };
}

export function stopPlayClock(): WatchThunk {
  return dispatch => {
    dispatch(playClockReset());
    dispatch(playPattern('doubleClick'));
  };
}
