import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storePhoneGame} from '../../dev/sampleData/storeGame';
import {createApps} from '../support/apps';
import {recordOperations, START_MS} from '../support/devices';

const DAY_MS = 86_400_000;

async function launchPhoneWith(samples, receivedCount) {
  const {phone} = createApps();
  samples.forEach(sample =>
    storePhoneGame(phone.device.disk, sample, receivedCount, () => 'AAAA'),
  );
  const operations = recordOperations(phone.device);
  await phone.launch();
  return {phone, operations};
}

test('the empty list says what to do and whether the watch is nearby', async () => {
  const {phone, setLinkMode} = createApps();
  await phone.launch();

  await setLinkMode('unreachable');

  expect(phone.getTexts(/games yet|from your watch|Watch/)).toEqual([
    'No games yet.',
    'Finish or sync a game from your watch.',
    'Watch not nearby',
  ]);
});

test('games are listed newest first under their month', async () => {
  const {phone} = await launchPhoneWith([
    buildSampleGame(START_MS - 14 * DAY_MS, 0, {title: 'Week 1'}),
    buildSampleGame(START_MS, 0, {title: 'Week 3'}),
    buildSampleGame(START_MS - 7 * DAY_MS, 0, {title: 'Week 2'}),
  ]);

  expect(phone.getTexts(/^Week|2026$/)).toEqual([
    'October 2026',
    'Week 3',
    'Week 2',
    'September 2026',
    'Week 1',
  ]);
});

test.each([
  [{}, 5, '5 fouls, Synced'],
  [{}, 3, '3 of 5 fouls, Pending'],
  [{status: 'halftime', endedAt: null}, 5, '5 fouls, In progress'],
])(
  'a game with %j and %i of 5 recordings reads "%s"',
  async (overrides, receivedCount, expectedText) => {
    const {phone} = await launchPhoneWith(
      [buildSampleGame(START_MS, 5, overrides)],
      receivedCount,
    );

    expect(phone.getControl(/^Sample game/).props.accessibilityLabel).toBe(
      `Sample game, Friday, October 9 · 7:00 PM, ${expectedText}`,
    );
  },
);

describe('with 1,200 games', () => {
  const launchPhone = () =>
    launchPhoneWith(
      Array.from({length: 1_200}, (_, index) =>
        buildSampleGame(START_MS - index * DAY_MS, 1),
      ),
    );

  test('only the first rows are rendered', async () => {
    const {phone} = await launchPhone();

    expect(phone.getTexts('Sample game')).toHaveLength(10);
  });

  test('the launch reads no foul list', async () => {
    const {operations} = await launchPhone();

    expect(
      operations
        .flatMap(({targets}) => targets)
        .filter(key => key.startsWith('fouls/')),
    ).toEqual([]);
  });
});

test('a failed read offers Retry', async () => {
  const {phone} = createApps();
  storePhoneGame(phone.device.disk, buildSampleGame(START_MS, 0));
  phone.device.conditions.recordReads = 'failing';
  await phone.launch();

  phone.device.conditions.recordReads = 'ok';
  await phone.tap('Retry');

  expect(phone.hasText('Sample game')).toBe(true);
});
