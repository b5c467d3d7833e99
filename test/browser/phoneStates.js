const {LONG_TITLE, buildActiveGame, buildEndedGame} = require('./seeds');

const OVERTIME_GAME = buildEndedGame(
  {
    quarter: 5,
    overtimeCount: 1,
    timeoutsUsed: {home: [2, 3, 1], away: [1, 2, 0]},
  },
  3,
);
const PARTLY_SYNCED_GAME = {
  ...buildEndedGame({title: LONG_TITLE, timeoutsPerHalf: 5}, 2, 2),
  receivedCount: 1,
};
const GAMES = [
  OVERTIME_GAME,
  PARTLY_SYNCED_GAME,
  buildEndedGame({title: 'JV: Ridge at Valley'}, 1, 7),
  buildEndedGame({title: 'Game Sep 25 7:00 PM'}, 0, 14),
  buildActiveGame({title: 'Eastside at Lincoln'}),
];

const tap =
  (...names) =>
  preview =>
    preview.tapPhone(...names);
const setConditions = conditions => preview =>
  preview.setConditions('phone', conditions);
const restart = preview => preview.restart('phone');
const fill = (name, text) => preview =>
  preview.phone.getByRole('textbox', {name}).fill(text);
const scrollTo = text => preview =>
  preview.phone.getByText(text).last().scrollIntoViewIfNeeded();
const openGame = tap('Central at North');
const deleteAudio = preview =>
  preview.page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('phone:file:'))
      .forEach(key => localStorage.removeItem(key)),
  );

const PHONE_STATES = [
  {name: 'loading', steps: [setConditions({recordReads: 'hanging'}), restart]},
  {
    name: 'load-failed',
    text: 'Retry',
    steps: [setConditions({recordReads: 'failing'}), restart],
  },
  {name: 'games-empty', text: 'Watch connected'},
  {name: 'games', text: '1 of 2 fouls', phoneGames: GAMES},
  {
    name: 'detail',
    text: '0:07 / 0:18',
    phoneGames: GAMES,
    steps: [
      openGame,
      fill('Note for Q2', 'Holding, offense 64. Accepted.'),
      tap('Play Q2'),
      preview => preview.skip(7_000),
    ],
  },
  {
    name: 'detail-no-fouls',
    text: 'No fouls recorded',
    phoneGames: GAMES,
    steps: [tap('Eastside')],
  },
  {
    name: 'detail-outstanding',
    text: 'Still on your watch',
    phoneGames: GAMES,
    steps: [tap(LONG_TITLE)],
  },
  {
    name: 'detail-unplayable',
    text: 'Can’t play',
    phoneGames: GAMES,
    steps: [openGame, deleteAudio, tap('Play Q2')],
  },
  {
    name: 'detail-note-limit',
    text: '500 / 500',
    phoneGames: GAMES,
    steps: [
      openGame,
      fill(
        'Note for Q2',
        'Holding on the left tackle at the point of attack. '.repeat(11),
      ),
      scrollTo('500 / 500'),
    ],
  },
  {
    name: 'detail-rename',
    text: '16 / 60',
    phoneGames: GAMES,
    steps: [openGame, tap('Rename game')],
  },
  {
    name: 'detail-rename-error',
    text: 'Enter a title',
    phoneGames: GAMES,
    steps: [openGame, tap('Rename game'), fill('Title', ' '), tap('Save')],
  },
  {
    name: 'detail-delete',
    text: 'Delete this game?',
    phoneGames: GAMES,
    steps: [openGame, tap('Delete game')],
  },
  {
    name: 'detail-share-failed',
    text: 'Couldn’t share',
    phoneGames: GAMES,
    steps: [openGame, setConditions({canShare: false}), tap('Share Q2')],
  },
  {
    name: 'detail-save-warning',
    text: 'aren’t saved',
    phoneGames: GAMES,
    steps: [
      openGame,
      setConditions({recordWrites: 'failing'}),
      fill('Note for Q2', 'Holding'),
    ],
  },
  {
    name: 'settings',
    text: 'Sent to watch',
    phoneGames: GAMES,
    steps: [tap('Settings')],
  },
  {
    name: 'settings-waiting',
    text: 'Waiting for watch',
    link: 'unreachable',
    steps: [tap('Settings'), scrollTo('About and privacy')],
  },
  {
    name: 'settings-failed',
    text: 'Not sent',
    link: 'refuse',
    steps: [tap('Settings'), preview => preview.run(5_000)],
  },
  {
    name: 'about',
    text: 'Your games stay with you',
    steps: [tap('Settings', 'About and privacy')],
  },
];

module.exports = {PHONE_STATES};
