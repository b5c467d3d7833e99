import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storePhoneGame} from '../../dev/sampleData/storeGame';
import {createApps, performAction, advanceTime} from '../support/apps';
import {killBefore, listFiles, readRecords, START_MS} from '../support/devices';

const NOTE_LABEL = 'Note for Q2 07:41';

async function createPhoneOnDetail(overrides, receivedCount) {
  const {phone} = createApps();
  storePhoneGame(
    phone.device.disk,
    buildSampleGame(START_MS, 3, overrides),
    receivedCount,
  );
  await phone.launch();
  await phone.tap(/October 9/);
  return phone;
}

async function restartOnDetail(phone) {
  await phone.restart();
  await phone.tap(/October 9/);
}

const getNote = phone => phone.getControl(NOTE_LABEL).props.value;

test('the summary shows the periods, the duration and each overtime', async () => {
  const phone = await createPhoneOnDetail({
    quarter: 5,
    overtimeCount: 2,
    timeoutsUsed: {home: [2, 3, 0, 1], away: [1, 2, 0, 0]},
  });

  expect(phone.getTexts(/^(4 \+|2h)/)).toEqual(['4 + 2 OT', '2h 24m']);
  expect(phone.hasControl('Home, 2nd half: 3 of 3 timeouts used')).toBe(true);
  expect(phone.hasControl('Home, OT2: 1 of 1 timeouts used')).toBe(true);
});

describe('playback', () => {
  test('the position follows the audio and resets at its end', async () => {
    const phone = await createPhoneOnDetail();

    await phone.tap('Play Q2 07:41');
    await advanceTime(7_000);
    expect(phone.hasText('0:07 / 0:18')).toBe(true);
    await advanceTime(12_000);

    expect(phone.hasText('0:00 / 0:18')).toBe(true);
  });

  test('a scrub during playback continues from the new position', async () => {
    const phone = await createPhoneOnDetail();
    await phone.tap('Play Q2 07:41');
    const {onRNCSliderSlidingComplete} = phone.getControl(
      'Position in Q2 07:41',
    ).props;

    await performAction(() =>
      onRNCSliderSlidingComplete({nativeEvent: {value: 12_000}}),
    );
    await advanceTime(1_000);

    expect(phone.hasText('0:13 / 0:18')).toBe(true);
  });

  test('only the playing row renders as its position changes', async () => {
    const phone = await createPhoneOnDetail();
    await phone.tap('Play Q2 07:41');
    const labels = [
      'Pause Q2 07:41',
      'Play Q3 02:15',
      NOTE_LABEL,
      'Rename game',
    ];
    const propsBefore = labels.map(label => phone.getControl(label).props);

    await advanceTime(1_000);

    const hasRendered = labels.map(
      (label, index) => phone.getControl(label).props !== propsBefore[index],
    );
    expect(hasRendered).toEqual([true, false, false, false]);
  });

  test('a missing file is reported on its row', async () => {
    const phone = await createPhoneOnDetail();
    phone.device.disk.files.clear();

    await phone.tap('Play Q2 07:41');

    expect(phone.getTexts('Can’t play this recording')).toHaveLength(1);
  });

  test('a recording that is still to arrive has no play button', async () => {
    const phone = await createPhoneOnDetail({}, 2);

    expect(phone.hasText('Still on your watch')).toBe(true);
    expect(phone.hasControl('Play Q4 11:02')).toBe(false);
  });
});

describe('note', () => {
  test('it is saved as typed and survives a restart', async () => {
    const phone = await createPhoneOnDetail();
    const note = ' Holding "64" \\ <b>%{count}</b>\n持球 🏈 ';

    await phone.type(NOTE_LABEL, note);
    await restartOnDetail(phone);

    expect(getNote(phone)).toBe(note);
  });

  test('it is limited to 500 characters and shows a counter', async () => {
    const phone = await createPhoneOnDetail();

    await phone.type(NOTE_LABEL, '🏈'.repeat(501));

    expect(getNote(phone)).toBe('🏈'.repeat(500));
    expect(phone.hasText('500 / 500')).toBe(true);
  });

  test('a failed save shows a warning and is retried', async () => {
    const phone = await createPhoneOnDetail();
    phone.device.conditions.recordWrites = 'failing';
    await phone.type(NOTE_LABEL, 'Holding');
    expect(phone.hasText(/^Changes aren’t saved yet/)).toBe(true);

    phone.device.conditions.recordWrites = 'ok';
    await advanceTime(5_000);
    await restartOnDetail(phone);

    expect(getNote(phone)).toBe('Holding');
  });
});

describe('rename', () => {
  async function renameGame(phone, title) {
    await phone.tap('Rename game');
    await phone.type('Title', title);
    await phone.tap('Save');
  }

  test('the trimmed title appears in the list', async () => {
    const phone = await createPhoneOnDetail();

    await renameGame(phone, '  Central at North  ');
    await phone.tap('Back');

    expect(phone.hasControl(/^Central at North, Friday/)).toBe(true);
  });

  test('a blank title is refused with a reason', async () => {
    const phone = await createPhoneOnDetail();

    await renameGame(phone, '   ');

    expect(phone.hasText('Enter a title for this game.')).toBe(true);
    expect(readRecords(phone.device, 'game/')[0].title).toBe('Sample game');
  });
});

describe('share', () => {
  test.each([
    ['Central at North', 'Central at North Q2 07-41.aac'],
    ['../JV: A/B #1 100%?', '-JV- A-B -1 100-- Q2 07-41.aac'],
    ['👨‍👩‍👧'.repeat(60), `${'👨‍👩‍👧'.repeat(7)} Q2 07-41.aac`],
  ])(
    'title %# gives the audio a safe, readable name',
    async (title, fileName) => {
      const phone = await createPhoneOnDetail({title});
      const [contentBase64] = phone.device.disk.files.values();
      phone.device.onShare = jest.fn();

      await phone.tap('Share Q2 07:41');

      expect(phone.device.onShare).toHaveBeenCalledWith({
        fileName,
        type: 'audio/aac',
        contentBase64,
      });
    },
  );

  test('a failure is reported', async () => {
    const phone = await createPhoneOnDetail();
    phone.device.conditions.canShare = false;

    await phone.tap('Share Q2 07:41');

    expect(phone.hasText('Couldn’t share this recording. Try again.')).toBe(
      true,
    );
  });
});

describe('delete', () => {
  test('the confirmation quotes the title verbatim', async () => {
    const phone = await createPhoneOnDetail({title: '%{count} $& game'});

    await phone.tap('Delete game');

    expect(phone.hasText(/^“%\{count\} \$& game” and its 3 recordings/)).toBe(
      true,
    );
  });

  test('Cancel keeps the game', async () => {
    const phone = await createPhoneOnDetail();

    await phone.tap('Delete game', 'Cancel');

    expect(listFiles(phone.device)).toHaveLength(3);
  });

  test('share copies are deleted with the game', async () => {
    const phone = await createPhoneOnDetail();
    await phone.tap('Share Q2 07:41');

    await phone.tap('Delete game', 'Delete');

    expect(listFiles(phone.device)).toEqual([]);
  });

  test('an interrupted delete finishes on the next launch', async () => {
    const phone = await createPhoneOnDetail();
    killBefore(phone.device, 'unlink');
    await phone.tap('Delete game', 'Delete');

    await phone.restart();

    expect([
      ...phone.device.disk.records.keys(),
      ...listFiles(phone.device),
    ]).toEqual([]);
  });
});
