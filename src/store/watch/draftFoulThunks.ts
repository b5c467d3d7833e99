import {v4 as createUuid} from 'uuid';
import {getAdtsDurationMs} from 'domain/adts';
import {createFoul, MAX_RECORDING_MS, type Foul} from 'domain/foul';
import {markChanged, type Game} from 'domain/game';
import {getRemainingMs} from 'domain/gameClock';
import {toIsoTimestamp} from 'domain/timestamps';
import {loadFouls} from './historyThunks';
import {gameUpdated, selectGame} from './recordsSlice';
import type {WatchThunk} from './rootReducer';

// A foul is a draft on its game from before capture starts until it is
// finalized, so a crash in between leaves a record of the audio file.

export function createDraftFoul(game: Game): WatchThunk<Foul> {
  return (dispatch, _getState, {timeSource}) => {
    const nowMs = timeSource.getNowMs();
    const draftFoul = createFoul({
      id: createUuid(),
      gameId: game.id,
      quarter: game.quarter,
      overtimeCount: game.overtimeCount,
      gameClockMs: getRemainingMs(game, nowMs),
      recordedAt: toIsoTimestamp(nowMs),
      durationMs: 0,
    });
    dispatch(gameUpdated({game: {...game, draftFoul}}));
    return draftFoul;
  };
}

export function discardDraftFoul(draft: Foul): WatchThunk<Promise<void>> {
  return async (dispatch, getState, {audioFiles}) => {
    // The file holds no audio, so a failure to remove it loses nothing.
    await audioFiles.remove(draft.fileUri).catch(() => undefined);
    const game = selectGame(getState(), draft.gameId);
    if (game?.draftFoul?.id === draft.id) {
      dispatch(gameUpdated({game: {...game, draftFoul: null}}));
    }
  };
}

export function finalizeDraftFoul(
  draft: Foul,
  capturedMs: number,
): WatchThunk<Promise<Foul>> {
  return async (dispatch, getState, {timeSource}) => {
    const durationMs = Math.min(Math.round(capturedMs), MAX_RECORDING_MS);
    const foul = {...draft, durationMs};
    const fouls = [...(await dispatch(loadFouls(draft.gameId))), foul];
    const game = selectGame(getState(), draft.gameId);
    if (game?.draftFoul?.id === draft.id) {
      const changedGame = {...game, draftFoul: null, foulCount: fouls.length};
      dispatch(
        gameUpdated({
          game: markChanged(changedGame, timeSource.getNowMs()),
          fouls,
        }),
      );
    }
    return foul;
  };
}

/** Finalizes an interrupted recording. Resolves null if it had no audio. */
export function recoverDraftFoul(
  draft: Foul,
): WatchThunk<Promise<Foul | null>> {
  return async (dispatch, _getState, {audioFiles}) => {
    let audioBase64: string | null;
    try {
      audioBase64 = await audioFiles.readBase64(draft.fileUri);
    } catch {
      // The file may hold audio, so the foul is kept with an unknown duration.
      return dispatch(finalizeDraftFoul(draft, 0));
    }
    const durationMs = getAdtsDurationMs(atob(audioBase64 ?? ''));
    if (durationMs === 0) {
      await dispatch(discardDraftFoul(draft));
      return null;
    }
    return dispatch(finalizeDraftFoul(draft, durationMs));
  };
}
