import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storeWatchGame} from '../../dev/sampleData/storeGame';
import {createApps, createAppsInGame, advanceTime} from '../support/apps';
import {killBefore, listFiles, START_MS} from '../support/devices';

const FIRST_FOUL = 'Q2 07:41 · 0:18';
const SECOND_FOUL = 'Q3 02:15 · 0:09';

async function createWatchOnReview(overrides, conditions) {
  const {watch} = createApps();
  const playbackStartsMs = [];
  watch.device.speaker = (_audio, startMs) => {
    playbackStartsMs.push(startMs);
    return () => {};
  };
  storeWatchGame(watch.device.disk, buildSampleGame(START_MS, 2, overrides));
  Object.assign(watch.device.conditions, conditions);
  await watch.launch();
  await watch.tap(/^Sample game/);
  return {watch, playbackStartsMs};
}

const getGameKeys = watch =>
  [...watch.device.disk.records.keys()].filter(key =>
    /^(game|fouls)\//.test(key),
  );

test('one foul plays at a time', async () => {
  const {watch} = await createWatchOnReview();

  await watch.tap(`Play ${FIRST_FOUL}`, `Play ${SECOND_FOUL}`);

  expect(watch.hasControl(`Pause ${FIRST_FOUL}`)).toBe(false);
  expect(watch.hasControl(`Pause ${SECOND_FOUL}`)).toBe(true);
});

test('a paused foul resumes from its position', async () => {
  const {watch, playbackStartsMs} = await createWatchOnReview();
  await watch.tap(`Play ${FIRST_FOUL}`);
  await advanceTime(7_000);

  await watch.tap(`Pause ${FIRST_FOUL}`, `Play ${FIRST_FOUL}`);

  expect(playbackStartsMs).toEqual([0, 7_000]);
});

test('leaving the screen stops playback', async () => {
  const {watch} = await createWatchOnReview();
  const stopSpeaker = jest.fn();
  watch.device.speaker = () => stopSpeaker;
  await watch.tap(`Play ${FIRST_FOUL}`);

  await watch.swipeRight();

  expect(stopSpeaker).toHaveBeenCalledTimes(1);
});

test.each([
  ['missing', (files, path) => files.delete(path)],
  ['damaged', (files, path) => files.set(path, btoa('not audio'))],
])(
  'a %s file is reported and its foul stays listed',
  async (_name, damageFile) => {
    const {watch} = await createWatchOnReview();
    damageFile(watch.device.disk.files, listFiles(watch.device)[0]);

    await watch.tap(`Play ${FIRST_FOUL}`);

    expect(watch.hasText('Can’t play this recording')).toBe(true);
    expect(watch.getFoulLabels()).toEqual([FIRST_FOUL, SECOND_FOUL]);
  },
);

test('a watch without audio output says to listen on the phone', async () => {
  const {watch, playbackStartsMs} = await createWatchOnReview(
    {},
    {hasAudioOutput: false},
  );

  await watch.tap(`Play ${FIRST_FOUL}`);

  expect(
    watch.hasText('This watch has no speaker. Listen on your phone.'),
  ).toBe(true);
  expect(playbackStartsMs).toEqual([]);
});

describe('delete', () => {
  test.each([
    ['local', 'It isn’t synced. Its fouls will be lost for good.'],
    ['synced', 'Your phone keeps its copy.'],
  ])(
    'the confirmation for a %s game says what is lost',
    async (syncState, expectedWarning) => {
      const {watch} = await createWatchOnReview({syncState});

      await watch.tap('Delete game');

      expect(watch.hasText(expectedWarning)).toBe(true);
    },
  );

  test('it removes the records and the audio, also on a full disk', async () => {
    const {watch} = await createWatchOnReview();
    Object.assign(watch.device.conditions, {
      recordWrites: 'failing',
      freeByteCount: 0,
    });

    await watch.tap('Delete game', 'Delete');

    expect(watch.hasText('No games yet')).toBe(true);
    expect([...getGameKeys(watch), ...listFiles(watch.device)]).toEqual([]);
  });

  test('an interrupted delete finishes on the next launch', async () => {
    const {watch} = await createWatchOnReview();
    killBefore(watch.device, 'unlink');
    await watch.tap('Delete game', 'Delete');
    expect(listFiles(watch.device)).toHaveLength(2);

    await watch.restart();

    expect([...getGameKeys(watch), ...listFiles(watch.device)]).toEqual([]);
  });

  test('a game in progress cannot be deleted', async () => {
    const {watch} = await createAppsInGame();

    await watch.openReview();

    expect(watch.hasControl('Delete game')).toBe(false);
  });
});
