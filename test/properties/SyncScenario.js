import {createHash} from 'node:crypto';
import {endGame} from 'domain/periods';
import {
  renameGame,
  saveNote,
  deleteGame,
  loadFouls,
} from 'store/phone/gameThunks';
import {selectGames as selectPhoneGames} from 'store/phone/recordsSlice';
import {selectLaunchStatus} from 'store/shared/launchSlice';
import {changePeriod, toggleGameClock} from 'store/watch/gameThunks';
import {selectGames} from 'store/watch/recordsSlice';
import {requestSync} from 'store/watch/syncThunks';
import {RECORDINGS_PATH} from '../../dev/fakes/disk';
import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storeWatchGame} from '../../dev/sampleData/storeGame';
import {
  advanceTimers,
  createDevices,
  launchStore,
  readRecord,
  START_MS,
} from '../support/devices';

/** The first needs two chunks. */
const AUDIO_BYTE_COUNTS = [66_000, 900, 1_000, 1_100, 1_200];

const createPendingPromise = () => new Promise(() => {});
const waitForDelay = delayMs =>
  new Promise(resolve => setTimeout(resolve, delayMs));

function corruptText(text, position) {
  const index = position % (text.length - 2);
  return (
    text.slice(0, index) +
    (text[index] === '7' ? '3' : '7') +
    text.slice(index + 1)
  );
}

export const MESSAGE_FAULTS = {
  none: (frame, deliver) => deliver(frame),
  dropRequest: createPendingPromise,
  dropReply: (frame, deliver) => deliver(frame).then(createPendingPromise),
  duplicate: (frame, deliver) => deliver(frame).then(() => deliver(frame)),
  duplicateLater(frame, deliver, amount) {
    waitForDelay(amount).then(() => deliver(frame));
    return deliver(frame);
  },
  delay: (frame, deliver, amount) =>
    waitForDelay(amount).then(() => deliver(frame)),
  corruptHeader: (frame, deliver, amount) =>
    deliver({...frame, header: corruptText(frame.header, amount)}),
  corruptBody: (frame, deliver, amount) =>
    deliver({...frame, bodyBase64: corruptText(frame.bodyBase64, amount)}),
  corruptReply: (frame, deliver, amount) =>
    deliver(frame).then(reply => corruptText(reply, amount)),
};

/** A watch with an ended and an active game, a phone, and what the phone must end with. */
export class SyncScenario {
  devices = createDevices();
  stores = {};
  audioByPath = new Map();
  expectedTitles = new Map();
  expectedNotes = new Map();
  earlySyncedGameIds = [];

  constructor(messageFaults) {
    this.samples = [
      buildSampleGame(START_MS, 3, {sequenceNumber: 1, syncState: 'pending'}),
      buildSampleGame(START_MS + 1, 2, {
        sequenceNumber: 2,
        syncState: 'pending',
        status: 'active',
        endedAt: null,
        clockRemainingMs: 720_000,
      }),
    ];
    this.samples.forEach(sample =>
      storeWatchGame(this.devices.watch.disk, sample, foul =>
        this.createAudio(foul),
      ),
    );
    this.messageFaults = [...messageFaults];
    this.devices.link.transmit = (frame, deliver) => {
      const {kind, amount} = this.messageFaults.shift() ?? {kind: 'none'};
      return MESSAGE_FAULTS[kind](frame, deliver, amount);
    };
    this.launch('phone');
    this.launch('watch');
  }

  createAudio(foul) {
    const index = this.audioByPath.size;
    const audioBase64 = createHash('shake256', {
      outputLength: AUDIO_BYTE_COUNTS[index],
    })
      .update(String(index))
      .digest('base64');
    this.audioByPath.set(`${RECORDINGS_PATH}/${foul.fileUri}`, audioBase64);
    return audioBase64;
  }

  launch(role) {
    const {store} = launchStore(this.devices[role]);
    this.stores[role] = store;
    if (role === 'watch') {
      let previousGames = [];
      store.subscribe(() => {
        const games = selectGames(store.getState());
        const wasPending = ({id}) =>
          previousGames.some(
            game => game.id === id && game.syncState === 'pending',
          );
        games
          .filter(game => game.syncState === 'synced' && wasPending(game))
          .forEach(game => this.checkSynced(game));
        previousGames = games;
      });
    }
  }

  /** Runs at the moment when the watch marks `game` as synced. */
  checkSynced(game) {
    const {phone} = this.devices;
    const {fouls} = this.samples.find(sample => sample.game.id === game.id);
    const isStored =
      phone.disk.records.has(`game/${game.id}`) &&
      readRecord(phone, `game/${game.id}`).revision === game.revision &&
      readRecord(phone, `game/${game.id}`).syncState === 'synced' &&
      fouls
        .map(foul => `${RECORDINGS_PATH}/${foul.fileUri}`)
        .every(
          path => phone.disk.files.get(path) === this.audioByPath.get(path),
        );
    if (!isStored) {
      this.earlySyncedGameIds.push(game.id);
    }
  }

  isReady(role) {
    return (
      this.devices[role].process.isAlive &&
      selectLaunchStatus(this.stores[role].getState()) === 'ready'
    );
  }

  /** Returns a game that the phone's user can edit, if an edit can be saved now. */
  findPhoneGame(amount) {
    const canEdit =
      this.isReady('phone') &&
      !this.isPhoneKillPending &&
      !this.isPhoneDiskFull;
    const games = canEdit ? selectPhoneGames(this.stores.phone.getState()) : [];
    return games[amount % games.length];
  }

  killAfterOperations(role, operationCount) {
    const device = this.devices[role];
    let remainingCount = operationCount;
    this.isPhoneKillPending ||= role === 'phone';
    device.onOperation = () => {
      if (remainingCount-- === 0) {
        this.isPhoneKillPending &&= role !== 'phone';
        device.kill();
        setTimeout(() => this.launch(role), 700);
      }
    };
  }

  setPhoneDiskFull(isFull) {
    this.isPhoneDiskFull = isFull;
    Object.assign(this.devices.phone.conditions, {
      freeByteCount: isFull ? 0 : 1e9,
      recordWrites: isFull ? 'failing' : 'ok',
    });
  }

  requestSync(shouldRequest) {
    const {dispatch, getState} = this.stores.watch;
    selectGames(getState())
      .filter(shouldRequest)
      .forEach(game => dispatch(requestSync(game.id)));
  }

  events = {
    wait: () => {},
    changeLink: amount =>
      this.devices.link.setMode(
        ['ok', 'ok', 'unreachable', 'refuse', 'slow'][amount % 5],
      ),
    togglePhoneDisk: () => this.setPhoneDiskFull(!this.isPhoneDiskFull),
    killWatch: amount => this.killAfterOperations('watch', amount % 40),
    killPhone: amount => this.killAfterOperations('phone', amount % 25),
    tapSync: () => this.requestSync(() => true),
    tapClock: () =>
      this.isReady('watch') &&
      this.stores.watch.dispatch(toggleGameClock(Date.now())),
    renameOnPhone: amount => {
      const game = this.findPhoneGame(amount);
      if (game) {
        this.stores.phone.dispatch(renameGame(game.id, `Título ${amount}`));
        this.expectedTitles.set(game.id, `Título ${amount}`);
      }
    },
    writeNoteOnPhone: async amount => {
      const game = this.findPhoneGame(amount);
      if (game) {
        const [foul] = await this.stores.phone.dispatch(loadFouls(game.id));
        this.stores.phone.dispatch(saveNote(foul, `🏈 ${amount}`));
        this.expectedNotes.set(game.id, `🏈 ${amount}`);
      }
    },
    deleteOnPhone: amount => {
      const game = this.findPhoneGame(amount);
      if (game) {
        this.stores.phone.dispatch(deleteGame(game.id));
        this.expectedTitles.delete(game.id);
        this.expectedNotes.delete(game.id);
        this.deletedGameIds.add(game.id);
      }
    },
  };

  deletedGameIds = new Set();

  /** Ends every fault and the active game, then taps Retry where a game has failed. */
  async recover() {
    const {link, watch, phone} = this.devices;
    watch.onOperation = phone.onOperation = () => {};
    this.messageFaults = [];
    this.setPhoneDiskFull(false);
    link.setMode('ok');
    // Long enough for a relaunch. Delayed messages then arrive after the game's end.
    await advanceTimers(1_000);
    this.stores.watch.dispatch(changePeriod(endGame, Date.now()));
    await advanceTimers(200_000);
    // A game deleted on the phone after its sync comes back only on request.
    this.requestSync(
      game => game.syncState === 'failed' || this.deletedGameIds.has(game.id),
    );
    await advanceTimers(1_000);
  }
}
