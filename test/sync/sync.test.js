import {runSyncTask} from 'store/shared/syncConnection';
import {selectGameToSync} from 'store/watch/syncThunks';
import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storeWatchGame} from '../../dev/sampleData/storeGame';
import {createApps, createAppsInGame, advanceTime} from '../support/apps';
import {
  launchStore,
  listFiles,
  readRecords,
  START_MS,
} from '../support/devices';

async function createAppsOnReview(linkMode = 'ok') {
  const apps = createApps();
  storeWatchGame(apps.watch.device.disk, buildSampleGame(START_MS, 3));
  await apps.watch.launch();
  await apps.phone.launch();
  await apps.setLinkMode(linkMode);
  await apps.watch.tap(/^Sample game/);
  return apps;
}

/** Passes the request with 0-based `requestIndex` through `transmit`. */
function interceptRequest(link, requestIndex, transmit) {
  let requestCount = 0;
  link.transmit = (frame, deliver) =>
    requestCount++ === requestIndex ? transmit(frame, deliver) : deliver(frame);
}

const dropReply = (frame, deliver) =>
  deliver(frame).then(() => new Promise(() => {}));
const getSyncState = watch => readRecords(watch.device, 'game/')[0].syncState;

function expectIdenticalAudio({watch, phone}) {
  expect(phone.device.disk.files).toEqual(watch.device.disk.files);
}

describe('failures', () => {
  test('three refusals with backoff fail the game, and Retry syncs it', async () => {
    const {watch, setLinkMode} = await createAppsOnReview('refuse');
    await watch.tap('Sync to phone');
    await advanceTime(3_999);
    expect(watch.hasText('Syncing')).toBe(true);
    await advanceTime(1);
    expect(watch.hasText('Failed')).toBe(true);

    await setLinkMode('ok');
    await watch.tap('Retry');

    expect(watch.hasText('Synced')).toBe(true);
  });

  test('each attempt on a slow link times out after 30 s', async () => {
    const {watch} = await createAppsOnReview('slow');

    await watch.tap('Sync to phone');
    await advanceTime(3 * 30_000 + 3_999);
    expect(getSyncState(watch)).toBe('pending');
    await advanceTime(1);

    expect(getSyncState(watch)).toBe('failed');
  });

  test('a phone that leaves in mid-sync leaves the game pending', async () => {
    const {watch, link} = await createAppsOnReview();
    interceptRequest(link, 3, async () => {
      link.setMode('unreachable');
      throw new Error('Disconnected');
    });

    await watch.tap('Sync to phone');
    await advanceTime(60_000);

    expect(watch.getTexts(/^(Pending|Phone not nearby)$/)).toEqual([
      'Pending',
      'Phone not nearby',
    ]);
  });

  test.each([{freeByteCount: 0}, {recordWrites: 'failing'}])(
    'a phone with %j acknowledges nothing',
    async conditions => {
      const {watch, phone} = await createAppsOnReview();
      Object.assign(phone.device.conditions, conditions);

      await watch.tap('Sync to phone');
      await advanceTime(5_000);

      expect(watch.getTexts(/^(Failed|Check phone storage)$/)).toEqual([
        'Failed',
        'Check phone storage',
      ]);
    },
  );

  test('a dropped acknowledgement duplicates nothing', async () => {
    const apps = await createAppsOnReview();
    interceptRequest(apps.link, 2, dropReply);

    await apps.watch.tap('Sync to phone');
    await advanceTime(31_000);

    expect(readRecords(apps.phone.device, 'game/')).toMatchObject([
      {foulCount: 3, syncState: 'synced'},
    ]);
    expectIdenticalAudio(apps);
  });

  test('a file missing on the watch blocks no other foul', async () => {
    const {watch, phone} = await createAppsOnReview();
    watch.device.disk.files.delete(listFiles(watch.device)[1]);

    await watch.tap('Sync to phone');
    await phone.tap(/^Sample game/);

    expect(getSyncState(watch)).toBe('synced');
    expect(
      phone.getTexts('The watch no longer has this recording'),
    ).toHaveLength(1);
  });
});

test('both devices show the progress of a transfer', async () => {
  const {watch, phone, link} = await createAppsOnReview();
  interceptRequest(link, 4, () => new Promise(() => {}));

  await watch.tap('Sync to phone');

  expect(watch.hasText('2 of 3 fouls')).toBe(true);
  expect(phone.hasControl(/2 of 3 fouls, Pending$/)).toBe(true);
});

test('a game deleted on the phone in mid-sync arrives whole', async () => {
  const apps = await createAppsOnReview();
  interceptRequest(apps.link, 3, dropReply);
  await apps.watch.tap('Sync to phone');

  await apps.phone.tap(/^Sample game/, 'Delete game', 'Delete');
  await advanceTime(31_000);

  expect(getSyncState(apps.watch)).toBe('synced');
  expectIdenticalAudio(apps);
});

test('a second sync restores audio that the phone has lost', async () => {
  const apps = await createAppsOnReview();
  await apps.watch.tap('Sync to phone');
  apps.phone.device.disk.files.delete(listFiles(apps.phone.device)[0]);

  await apps.watch.tap('Sync to phone');

  expectIdenticalAudio(apps);
});

describe('a game in progress', () => {
  async function createAppsSyncedInQ1() {
    const apps = await createAppsInGame({launchesPhone: true});
    await apps.watch.recordFoul(5_000);
    await apps.watch.openReview();
    await apps.watch.tap('Sync to phone');
    await apps.watch.swipeRight();
    await apps.watch.tap('Open current game');
    return apps;
  }

  test('it becomes local again after a change', async () => {
    const {watch} = await createAppsSyncedInQ1();
    expect(getSyncState(watch)).toBe('synced');

    await watch.tapClock();

    expect(getSyncState(watch)).toBe('local');
  });

  test('its final sync keeps the title and the notes of the phone', async () => {
    const {watch, phone} = await createAppsSyncedInQ1();
    await phone.tap(/In progress$/, 'Rename game');
    await phone.type('Title', 'Central at North');
    await phone.tap('Save');
    await phone.type('Note for Q1 12:00', 'Holding');

    await watch.recordFoul(3_000);
    await watch.finishGame();

    expect(readRecords(phone.device, 'game/')).toMatchObject([
      {title: 'Central at North', status: 'ended'},
    ]);
    expect(
      readRecords(phone.device, 'fouls/')[0].map(foul => foul.note),
    ).toEqual(['Holding', '']);
  });

  test('a game that ends during a recording syncs with that foul', async () => {
    const {watch, phone} = await createAppsInGame({launchesPhone: true});
    await watch.startRecording();
    await advanceTime(4_000);
    await watch.swipeRight();
    await watch.swipeRight();

    await watch.finishGame();

    expect(phone.hasControl(/1 foul, Synced$/)).toBe(true);
  });

  test('revisions that were sent but never saved do not block a later sync', async () => {
    const {watch, phone} = await createAppsSyncedInQ1();
    watch.device.conditions.recordWrites = 'failing';
    await watch.tap('timeout-home', 'timeout-home', 'timeout-home');
    await watch.openReview();
    await watch.tap('Sync to phone');
    watch.kill();
    watch.device.conditions.recordWrites = 'ok';
    await watch.launch();

    await watch.swipeRight();
    await watch.tap('End game', 'End game');

    expect(readRecords(phone.device, 'game/')).toMatchObject([
      {status: 'ended'},
    ]);
  });
});

describe('retention', () => {
  async function createAppsWithSevenGames() {
    const apps = createApps();
    await apps.setLinkMode('unreachable');
    await apps.watch.launch();
    await apps.phone.launch();
    for (let gameIndex = 0; gameIndex < 7; gameIndex++) {
      await apps.watch.startGame();
      await apps.watch.recordFoul(1_000);
      await apps.watch.finishGame();
      await apps.watch.swipeRight();
      await advanceTime(3_600_000);
    }
    return apps;
  }

  test('seven games recorded with the phone off all sync, and the watch keeps 5', async () => {
    const {watch, phone, setLinkMode} = await createAppsWithSevenGames();
    const recordedFiles = new Map(watch.device.disk.files);

    await setLinkMode('ok');

    expect(recordedFiles.size).toBe(7);
    expect(phone.device.disk.files).toEqual(recordedFiles);
    expect(
      readRecords(watch.device, 'game/').map(game => game.sequenceNumber),
    ).toEqual([3, 4, 5, 6, 7]);
    expect(listFiles(watch.device)).toHaveLength(5);
  });

  test('a game on screen is evicted only after it is left', async () => {
    const {watch, setLinkMode} = await createAppsWithSevenGames();
    await watch.tap(/^Game Oct 9 7:00 PM/);

    await setLinkMode('ok');
    expect(readRecords(watch.device, 'game/')).toHaveLength(6);
    await watch.swipeRight();

    expect(readRecords(watch.device, 'game/')).toHaveLength(5);
  });
});

test('the headless task syncs a pending game with both apps closed', async () => {
  const {watch, phone} = createApps();
  storeWatchGame(
    watch.device.disk,
    buildSampleGame(START_MS, 2, {syncState: 'pending'}),
  );
  const {store, services} = launchStore(watch.device);
  const onTaskEnd = jest.fn();
  runSyncTask(store, services.syncTransport, selectGameToSync).then(onTaskEnd);
  await advanceTime(2_000);
  expect(onTaskEnd).not.toHaveBeenCalled();

  launchStore(phone.device);
  await advanceTime();

  expect(onTaskEnd).toHaveBeenCalled();
  expectIdenticalAudio({watch, phone});
});
