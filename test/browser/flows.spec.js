const {readFileSync} = require('node:fs');
const {expect} = require('@playwright/test');
const {test} = require('./Preview');
const {
  buildActiveGame,
  buildEndedGame,
  createStorageEntries,
} = require('./seeds');

const QUARTER = /^Quarter/;

function openWith(preview, games, controls) {
  return preview.open({
    controls,
    localStorageEntries: createStorageEntries(games),
  });
}

/** Collects the audio elements that the frames play. */
function observeAudio(page) {
  return page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    window.playedAudio = [];
    HTMLMediaElement.prototype.play = function () {
      window.playedAudio.push(this);
      return play.call(this);
    };
  });
}

/** Passes once the browser has decoded and played part of the latest audio. */
async function expectAudibleOutput(preview, role) {
  const getPlayedSec = () =>
    preview.page
      .frame(role)
      .evaluate(() => window.playedAudio.at(-1)?.currentTime);
  await expect.poll(getPlayedSec).toBeGreaterThan(0.1);
}

test('a whole game survives reloads in mid-quarter and in halftime', async ({
  preview,
}) => {
  const {watch, phone} = preview;
  const gameClock = watch.getByTestId('game-clock');
  await preview.open();
  await preview.startGame();

  await preview.tapWatch('Start game clock');
  await preview.skip(7 * 60_000);
  await preview.reload();
  await expect(gameClock).toHaveText('05:00');
  await preview.skip(5 * 60_000);
  await expect(watch.getByText('End of Q1')).toBeVisible();
  await expect(preview.getVibrations()).toHaveText(['longLong']);

  await preview.tapWatch(QUARTER, 'TO H', QUARTER);
  await preview.skip(6 * 60_000);
  await preview.reload();
  await expect(watch.getByTestId('halftime-clock')).toHaveText('14:00');
  await preview.skip(14 * 60_000);
  await preview.run(1_000);

  await preview.tapWatch('Start Q3', QUARTER, QUARTER, 'Overtime');
  await expect(watch.getByTestId('quarter-button')).toContainText('OT');
  await preview.tapWatch(QUARTER, 'End game');
  await expect(watch.getByText('Synced', {exact: true}).last()).toBeVisible();
  await preview.tapPhone('Game Oct 9');
  await expect(phone.getByText('4 + OT')).toBeVisible();
  await expect(
    phone.getByLabel('Home, 1st half: 1 of 3 timeouts used'),
  ).toBeVisible();
});

test('a drag across the clock changes the page and starts no clock', async ({
  preview,
}) => {
  await openWith(preview, {watchGames: [buildActiveGame()]});

  await preview.swipeWatch('left');
  await preview.tapWatch('25 second');
  await preview.run(25_000);

  await expect(preview.getVibrations()).toHaveText([
    'doubleClick',
    'gentleTap',
    'gentleTap',
    'triplePulse',
  ]);
});

test('the area of an expired Undo ignores taps for 1 s', async ({preview}) => {
  await openWith(preview, {watchGames: [buildActiveGame()]});
  await preview.tapWatch('TO H');
  const {x, y, width, height} = await preview.watch
    .getByTestId('undo-button')
    .boundingBox();
  const tapUndoArea = () =>
    preview.page.mouse.click(x + width / 2, y + height / 2);

  await preview.run(10_500);
  await expect(preview.watch.getByTestId('undo-button')).toHaveCount(0);
  await tapUndoArea();
  await expect(preview.getVibrations()).toHaveText(['doubleClick']);
  await preview.run(500);
  await tapUndoArea();

  await expect(preview.getVibrations()).toHaveText([
    'doubleClick',
    'singleClick',
  ]);
});

test('a recorded foul is listed and can be heard on the watch', async ({
  preview,
}) => {
  await observeAudio(preview.page);
  await openWith(preview, {watchGames: [buildActiveGame()]});

  await preview.recordFoul(18_000);
  await preview.swipeWatch('right');
  await preview.tapWatch('Review', 'Play Q2 07:41 · 0:18');

  await expectAudibleOutput(preview, 'watch');
});

test('a denied microphone shows its message while the clock runs on', async ({
  preview,
}) => {
  await openWith(
    preview,
    {watchGames: [buildActiveGame()]},
    {microphone: 'denied'},
  );

  await preview.tapWatch('Start game clock', 'Record a foul');
  await expect(
    preview.watch.getByText('Microphone access is off.'),
  ).toBeVisible();
  await preview.run(5_000);
  await preview.swipeWatch('right');
  await preview.swipeWatch('right');

  await expect(preview.watch.getByTestId('game-clock')).toHaveText('07:36');
});

test('both clips of a synced game can be heard on the phone', async ({
  preview,
}) => {
  await observeAudio(preview.page);
  await openWith(preview, {watchGames: [buildEndedGame()]});

  await preview.tapWatch('Central at North', 'Sync to phone');
  await preview.tapPhone(/2 fouls, Synced/);

  for (const label of ['Play Q2 07:41', 'Play Q3 02:15']) {
    await preview.tapPhone(label);
    await expectAudibleOutput(preview, 'phone');
  }
});

test('a pending game syncs when the link returns', async ({preview}) => {
  await openWith(
    preview,
    {watchGames: [buildEndedGame()]},
    {link: 'unreachable'},
  );
  await preview.tapWatch('Central at North', 'Sync to phone');
  await expect(preview.watch.getByText('Phone not nearby')).toBeVisible();

  await preview.selectOption('Phone link', 'ok');

  await expect(
    preview.phone.getByRole('button', {name: /2 fouls, Synced/}),
  ).toBeVisible();
});

test('deleting a game on the phone frees its storage', async ({preview}) => {
  const {phone} = preview;
  await openWith(preview, {phoneGames: [buildEndedGame()]});
  await preview.tapPhone('Settings');
  await expect(phone.getByText('113 kB')).toBeVisible();

  await preview.tapPhone('Back', 'Central at North', 'Delete game', /^Delete$/);
  await expect(phone.getByText('No games yet.')).toBeVisible();
  await preview.tapPhone('Settings');

  await expect(phone.getByText('0 kB')).toBeVisible();
});

test('phone settings change the next game and its alerts', async ({
  preview,
}) => {
  await preview.open();
  await preview.tapPhone('Settings', 'Increase Quarter length');
  await preview.phone.getByRole('checkbox', {name: '10 s'}).click();
  await expect(preview.phone.getByText('Sent to watch')).toBeVisible();

  await preview.startGame();
  await expect(preview.watch.getByTestId('game-clock')).toHaveText('13:00');
  await preview.swipeWatch('left');
  await preview.tapWatch('25 second');
  await preview.run(25_000);

  await expect(preview.getVibrations()).toHaveText([
    'doubleClick',
    'gentleTap',
    'triplePulse',
  ]);
});

test('the scrub bar moves the playback position', async ({preview}) => {
  await openWith(preview, {phoneGames: [buildEndedGame()]});
  await preview.tapPhone('Central at North');
  await preview.waitForPaint('phone');
  await preview.finishTransition();

  await preview.phone
    .getByRole('slider', {name: 'Position in Q2 07:41'})
    .click();

  await expect(preview.phone.getByText(/^0:0[89] \/ 0:18$/)).toBeVisible();
});

test('sharing hands over an AAC file with a readable name', async ({
  preview,
}) => {
  await openWith(preview, {phoneGames: [buildEndedGame()]});
  const downloadEvent = preview.page.waitForEvent('download');

  await preview.tapPhone('Central at North', 'Share Q2 07:41');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Central at North Q2 07-41.aac');
  expect(readFileSync(await download.path()).readUInt16BE()).toBe(0xfff1);
});

test('the preview loads and clears its sample games', async ({preview}) => {
  const {page, phone} = preview;
  await preview.open();

  await page.getByRole('button', {name: 'Load sample games'}).click();
  await expect(phone.getByText('3 of 5 fouls')).toBeVisible();
  await page.getByRole('button', {name: 'Clear data'}).click();

  await expect(phone.getByText('No games yet.')).toBeVisible();
});
