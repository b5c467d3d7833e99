import type {Manifest} from 'domain/manifest';
import {
  createReceivedGame,
  isAudioOutstanding,
  mergeFouls,
  mergeGameContent,
  type ReceivedFoul,
} from 'domain/receivedGame';
import type {AudioFiles} from 'services/audioFiles';
import type {
  Acknowledgement,
  ReceivedRecording,
} from 'services/syncTransport/messages';
import {SyncError} from 'services/syncTransport/SyncError';
import {loadFouls} from './gameThunks';
import {gameUpdated, selectFouls, selectGame} from './recordsSlice';
import type {PhoneThunk} from './rootReducer';

// A title or a note can change during any `await`, so each import reads the
// state again immediately before it dispatches.

async function findLostAudioIds(fouls: ReceivedFoul[], audioFiles: AudioFiles) {
  const lostIds = new Set<string>();
  for (const foul of fouls) {
    if (foul.synced && !(await audioFiles.exists(foul.fileUri))) {
      lostIds.add(foul.id);
    }
  }
  return lostIds;
}

export function importGame(
  manifest: Manifest,
): PhoneThunk<Promise<Acknowledgement>> {
  return (dispatch, getState, {repositories, audioFiles}) =>
    repositories.runExclusively(async () => {
      const gameId = manifest.game.id;
      const loadedFouls = await dispatch(loadFouls(gameId));
      const lostIds = await findLostAudioIds(loadedFouls, audioFiles);

      const storedFouls = (selectFouls(getState(), gameId) ?? loadedFouls).map(
        foul => (lostIds.has(foul.id) ? {...foul, synced: false} : foul),
      );
      const fouls = mergeFouls(storedFouls, manifest.fouls);
      const game = createReceivedGame(
        mergeGameContent(selectGame(getState(), gameId), manifest.game),
        fouls,
      );
      dispatch(gameUpdated({game, fouls}));
      await repositories.flush();

      const offeredIds = new Set(manifest.fouls.map(foul => foul.id));
      const missingRecordingIds = fouls
        .filter(foul => isAudioOutstanding(foul) && offeredIds.has(foul.id))
        .map(foul => foul.id);
      return {revision: game.revision, missingRecordingIds};
    });
}

export function importRecording(
  recording: ReceivedRecording,
): PhoneThunk<Promise<Acknowledgement>> {
  return (dispatch, getState, {repositories, audioFiles}) =>
    repositories.runExclusively(async () => {
      const {id, gameId, audioBase64, audioChecksum} = recording;
      const loadedFouls = await dispatch(loadFouls(gameId));
      const loadedGame = selectGame(getState(), gameId);
      const expectedFoul = loadedFouls.find(foul => foul.id === id);
      if (!loadedGame || expectedFoul?.audioChecksum !== audioChecksum) {
        throw new SyncError(
          'unknownRecording',
          `game ${gameId} lists no recording ${id} with checksum ${audioChecksum}`,
        );
      }
      if (!expectedFoul.synced) {
        await audioFiles.writeBase64(expectedFoul.fileUri, audioBase64);
        const fouls = (selectFouls(getState(), gameId) ?? loadedFouls).map(
          foul => (foul.id === id ? {...foul, synced: true} : foul),
        );
        const game = selectGame(getState(), gameId) ?? loadedGame;
        dispatch(gameUpdated({game: createReceivedGame(game, fouls), fouls}));
      }
      await repositories.flush();
      return {revision: loadedGame.revision, missingRecordingIds: []};
    });
}
