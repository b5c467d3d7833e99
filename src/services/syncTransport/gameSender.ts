import * as v from 'valibot';
import type {Foul} from 'domain/foul';
import type {GameContent} from 'domain/game';
import {ManifestSchema, type ManifestFoul} from 'domain/manifest';
import type {AudioFiles} from 'services/audioFiles';
import {computeChecksum, encodeJsonItem} from './encoding';
import type {ItemSender} from './itemSender';
import type {Acknowledgement} from './messages';
import {getSyncFailure, SyncError} from './SyncError';

/** Bounds the exchange with a peer that keeps losing what it acknowledged. */
const MAX_MANIFEST_COUNT = 6;

export interface SyncProgress {
  sentFoulCount: number;
  foulCount: number;
}

export type SendGame = (
  game: GameContent,
  recordings: Foul[],
  onProgress: (progress: SyncProgress) => void,
) => Promise<Acknowledgement>;

export function createGameSender(
  sendItem: ItemSender,
  audioFiles: AudioFiles,
): SendGame {
  async function encodeManifest(game: GameContent, recordings: Foul[]) {
    const fouls: ManifestFoul[] = [];
    for (const foul of recordings) {
      const audioBase64 = await audioFiles.readBase64(foul.fileUri);
      const audioChecksum = audioBase64 ? computeChecksum(audioBase64) : null;
      fouls.push({...foul, audioChecksum});
    }
    // Parsing drops the fields that stay on the watch.
    return encodeJsonItem(v.parse(ManifestSchema, {game, fouls}));
  }

  async function sendRecordings(
    missingFouls: Foul[],
    foulCount: number,
    onProgress: (progress: SyncProgress) => void,
  ) {
    let sentFoulCount = foulCount - missingFouls.length;
    for (const {id, gameId, fileUri} of missingFouls) {
      onProgress({sentFoulCount, foulCount});
      const audioBase64 = (await audioFiles.readBase64(fileUri)) ?? '';
      try {
        await sendItem({kind: 'recording', id, gameId}, audioBase64);
      } catch (error) {
        // The peer deleted the game. The next manifest restores it.
        if (getSyncFailure(error) === 'unknownRecording') {
          return;
        }
        throw error;
      }
      sentFoulCount += 1;
    }
    onProgress({sentFoulCount, foulCount});
  }

  return async function sendGame(game, recordings, onProgress) {
    const manifestBase64 = await encodeManifest(game, recordings);
    for (let count = 0; count < MAX_MANIFEST_COUNT; count++) {
      const reply = await sendItem({kind: 'game', id: game.id}, manifestBase64);
      if (reply.missingRecordingIds.length === 0) {
        return reply;
      }
      const missingIds = new Set(reply.missingRecordingIds);
      const missingFouls = recordings.filter(foul => missingIds.has(foul.id));
      await sendRecordings(missingFouls, recordings.length, onProgress);
    }
    throw new SyncError(
      'transferFailed',
      `game ${game.id} is incomplete after ${MAX_MANIFEST_COUNT} manifests`,
    );
  };
}
