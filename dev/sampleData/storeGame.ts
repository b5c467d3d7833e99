import type {Foul} from 'domain/foul';
import {createReceivedGame, type ReceivedFoul} from 'domain/receivedGame';
import {computeChecksum} from 'services/syncTransport/encoding';
import {RECORDINGS_PATH, type FakeDisk} from '../fakes/disk';
import {createToneBase64} from '../fakes/tone';
import type {SampleGame} from './buildGame';

type CreateAudio = (foul: Foul) => string;

const createFoulTone: CreateAudio = foul => createToneBase64(foul.durationMs);

function storeRecord(disk: FakeDisk, key: string, data: unknown): void {
  disk.records.set(key, JSON.stringify({version: 1, data}));
}

export function storeWatchGame(
  disk: FakeDisk,
  {game, fouls}: SampleGame,
  createAudio = createFoulTone,
): void {
  storeRecord(disk, `game/${game.id}`, game);
  storeRecord(disk, `fouls/${game.id}`, fouls);
  if (game.status !== 'ended') {
    storeRecord(disk, 'activeGameId', game.id);
  }
  for (const foul of fouls) {
    disk.files.set(`${RECORDINGS_PATH}/${foul.fileUri}`, createAudio(foul));
  }
}

/** Stores the audio of the first `receivedCount` fouls only. */
export function storePhoneGame(
  disk: FakeDisk,
  {game, fouls}: SampleGame,
  receivedCount = fouls.length,
  createAudio = createFoulTone,
): void {
  const receivedFouls = fouls.map((foul, index): ReceivedFoul => {
    const audioBase64 = createAudio(foul);
    const synced = index < receivedCount;
    if (synced) {
      disk.files.set(`${RECORDINGS_PATH}/${foul.fileUri}`, audioBase64);
    }
    return {...foul, synced, audioChecksum: computeChecksum(audioBase64)};
  });
  storeRecord(disk, `game/${game.id}`, createReceivedGame(game, receivedFouls));
  storeRecord(disk, `fouls/${game.id}`, receivedFouls);
}
