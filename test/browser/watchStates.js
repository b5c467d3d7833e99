const {
  LONG_TITLE,
  NOW_MS,
  buildActiveGame,
  buildEndedGame,
} = require('./seeds');

const RUNNING = {clockRunning: true, clockStartedAt: NOW_MS};
const HALFTIME = {status: 'halftime', halftimeEndsAt: NOW_MS + 872_000};
const OVERTIME = {quarter: 5, overtimeCount: 2};

const RECENT_GAMES = [
  buildEndedGame({syncState: 'synced'}, 0),
  buildEndedGame({title: 'Game Sep 25 10:00 PM', syncState: 'pending'}, 0, 1),
  buildEndedGame({title: LONG_TITLE, syncState: 'failed'}, 0, 2),
  ...[3, 4, 5].map(daysAgo => buildEndedGame({}, 0, daysAgo)),
];

const seedActiveGame = overrides => ({
  watchGames: [buildActiveGame(overrides)],
});
const seedEndedGame = (...args) => ({watchGames: [buildEndedGame(...args)]});
const tap =
  (...names) =>
  preview =>
    preview.tapWatch(...names);
const dimWatch = preview => preview.page.getByLabel('Dim watch').check();
const scrollTo = text => preview =>
  preview.watch
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
const swipe = direction => preview => preview.swipeWatch(direction);
const skip = durationMs => preview => preview.skip(durationMs);
const setConditions = conditions => preview =>
  preview.setConditions('watch', conditions);
const setLink = mode => preview => preview.selectOption('Phone link', mode);
const restart = preview => preview.restart('watch');
const startRecording = preview => preview.startRecording();
const finishTransition = preview => preview.finishTransition();
const openReview = tap('Central at North');
const tapRecord = [
  tap('Record a foul'),
  finishTransition,
  tap('Start recording'),
];
const startPlayClock = seconds => [
  swipe('left'),
  tap(`${seconds} second play clock`),
];
const typeTitle = title => preview =>
  preview.watch.getByRole('textbox').fill(title);

/** `text` identifies the state. A `clockFace` must lie wholly inside the circle. */
const WATCH_STATES = [
  {name: 'loading', steps: [setConditions({recordReads: 'hanging'}), restart]},
  {
    name: 'load-failed',
    text: 'Retry',
    steps: [setConditions({recordReads: 'failing'}), restart],
  },
  {name: 'home-empty', text: 'No games yet', clockFace: true},
  {
    name: 'home-active',
    text: 'Q2 · Running',
    ...seedActiveGame(RUNNING),
    steps: [swipe('right')],
  },
  {
    name: 'home-actions',
    text: 'Back to Q2',
    ...seedActiveGame(),
    steps: [tap('Quarter'), swipe('right'), scrollTo('Review')],
  },
  {
    name: 'home-recent',
    text: 'Recent games',
    watchGames: RECENT_GAMES,
    link: 'unreachable',
  },
  {
    name: 'home-sync-states',
    text: 'Failed',
    watchGames: RECENT_GAMES,
    link: 'unreachable',
    steps: [scrollTo('Pending')],
  },
  {
    name: 'home-older',
    text: 'Older, not synced',
    watchGames: RECENT_GAMES,
    link: 'unreachable',
    steps: [scrollTo('Older')],
  },
  {
    name: 'home-end-first',
    text: 'End the current game first?',
    ...seedActiveGame(),
    steps: [swipe('right'), tap('New game')],
  },
  {
    name: 'home-save-warning',
    text: 'aren’t saved',
    ...seedActiveGame(),
    steps: [
      setConditions({recordWrites: 'failing'}),
      tap('TO H'),
      swipe('right'),
    ],
  },
  {name: 'new-game', text: 'Quarter min', steps: [tap('New game')]},
  {
    name: 'new-game-limits',
    text: 'Timeouts',
    steps: [
      tap('New game', 'Increase Timeouts', 'Increase Timeouts'),
      scrollTo('Halftime min'),
    ],
  },
  {
    name: 'new-game-title',
    text: 'New game',
    steps: [tap('New game', 'Edit title'), typeTitle('Central at North')],
  },
  {
    name: 'new-game-discard',
    text: 'Discard this title?',
    steps: [
      tap('New game', 'Edit title'),
      typeTitle(LONG_TITLE),
      preview => preview.page.keyboard.press('Enter'),
      preview => preview.run(0),
      swipe('right'),
    ],
  },
  {
    name: 'clock-new',
    text: 'Stopped',
    clockFace: true,
    steps: [preview => preview.startGame()],
  },
  {
    name: 'clock-play-ring',
    text: 'Play 23',
    clockFace: true,
    ...seedActiveGame(RUNNING),
    steps: [...startPlayClock(40), swipe('right'), skip(17_000)],
  },
  {
    name: 'clock-last-minute',
    text: 'Running',
    clockFace: true,
    ...seedActiveGame({...RUNNING, quarter: 4, clockRemainingMs: 42_900}),
  },
  {
    name: 'clock-undo',
    text: 'Undo',
    clockFace: true,
    ...seedActiveGame(),
    steps: [tap('TO H')],
  },
  {
    name: 'clock-undo-last-minute',
    text: 'Undo',
    clockFace: true,
    ...seedActiveGame({clockRemainingMs: 42_700}),
    steps: [tap('TO A')],
  },
  {
    name: 'clock-zero',
    text: 'End of Q1',
    clockFace: true,
    ...seedActiveGame({quarter: 1, clockRemainingMs: 0}),
  },
  {
    name: 'clock-overtime',
    text: 'OT2',
    clockFace: true,
    ...seedActiveGame(OVERTIME),
  },
  {
    name: 'clock-recording',
    text: '0:12',
    clockFace: true,
    ...seedActiveGame(),
    steps: [startRecording, swipe('right'), swipe('right'), skip(12_000)],
  },
  {
    name: 'clock-save-warning',
    text: 'Not saved',
    clockFace: true,
    ...seedActiveGame(),
    steps: [setConditions({recordWrites: 'failing'}), tap('Start game clock')],
  },
  {
    name: 'clock-editor',
    text: '+10',
    clockFace: true,
    ...seedActiveGame(),
    steps: [preview => preview.holdWatchButton('Start game clock')],
  },
  {
    name: 'clock-end-question',
    text: 'End game or Overtime?',
    ...seedActiveGame({quarter: 4}),
    steps: [tap('Quarter')],
  },
  {
    name: 'play-idle',
    text: 'Play clock',
    clockFace: true,
    ...seedActiveGame({...OVERTIME, clockRemainingMs: 42_700}),
    steps: [swipe('left')],
  },
  {
    name: 'play-running',
    text: '32',
    clockFace: true,
    ...seedActiveGame(RUNNING),
    steps: [...startPlayClock(40), skip(8_000)],
  },
  {
    name: 'play-warning',
    text: '9',
    clockFace: true,
    ...seedActiveGame(),
    steps: [...startPlayClock(25), skip(16_000)],
  },
  {
    name: 'play-expired',
    text: 'Delay',
    clockFace: true,
    ...seedActiveGame(),
    steps: [...startPlayClock(25), skip(25_000)],
  },
  {
    name: 'play-recording',
    text: 'Recording',
    clockFace: true,
    ...seedActiveGame(),
    steps: [startRecording, swipe('right'), tap('40 second')],
  },
  {
    name: 'record-ready',
    text: 'Tap to record',
    clockFace: true,
    ...seedActiveGame(),
    steps: [tap('Record a foul')],
  },
  {
    name: 'record-recording',
    text: '0:18',
    clockFace: true,
    ...seedActiveGame(),
    steps: [startRecording, skip(18_000)],
  },
  {
    name: 'record-saved',
    text: 'Saved',
    clockFace: true,
    ...seedActiveGame(),
    steps: [startRecording, skip(18_000), tap('Stop recording')],
  },
  {
    name: 'record-denied',
    text: 'Microphone access is off',
    ...seedActiveGame(),
    steps: [setConditions({microphone: 'denied'}), tap('Record a foul')],
  },
  {
    name: 'record-storage-full',
    text: 'Storage full',
    ...seedActiveGame(),
    steps: [setConditions({freeByteCount: 1}), ...tapRecord],
  },
  {
    name: 'record-busy',
    text: 'Another app',
    ...seedActiveGame(),
    steps: [setConditions({microphone: 'busy'}), ...tapRecord],
  },
  {
    name: 'halftime',
    text: '14:32',
    clockFace: true,
    ...seedActiveGame(HALFTIME),
  },
  {
    name: 'halftime-undo',
    text: 'Undo',
    clockFace: true,
    ...seedActiveGame(),
    steps: [tap('Quarter')],
  },
  {
    name: 'halftime-zero',
    text: 'Start Q3',
    clockFace: true,
    ...seedActiveGame(HALFTIME),
    steps: [skip(874_000)],
  },
  {name: 'review', text: 'Not synced', ...seedEndedGame(), steps: [openReview]},
  {
    name: 'review-empty',
    text: 'No fouls recorded',
    ...seedEndedGame({title: LONG_TITLE}, 0),
    steps: [tap(LONG_TITLE)],
  },
  {
    name: 'review-playing',
    text: 'Q2 07:41',
    ...seedEndedGame(),
    steps: [openReview, tap('Play Q2'), skip(7_000)],
  },
  {
    name: 'review-undo',
    text: 'Undo End game',
    ...seedActiveGame({quarter: 4}),
    steps: [tap('Quarter', 'End game')],
  },
  {
    name: 'review-reopen',
    text: 'Reopen game',
    ...seedActiveGame({quarter: 4}),
    steps: [tap('Quarter', 'End game'), skip(12_000), scrollTo('Reopen game')],
  },
  {
    name: 'review-pending',
    text: 'Phone not nearby',
    ...seedEndedGame({}, 1),
    link: 'unreachable',
    steps: [openReview, tap('Sync to phone')],
  },
  {
    name: 'review-syncing',
    text: '0 of 2 fouls',
    ...seedEndedGame(),
    link: 'slow',
    steps: [openReview, tap('Sync to phone')],
  },
  {
    name: 'review-synced',
    text: 'Synced',
    ...seedEndedGame(),
    steps: [openReview, tap('Sync to phone')],
  },
  {
    name: 'review-failed',
    text: 'Retry',
    ...seedEndedGame(),
    steps: [
      setLink('refuse'),
      openReview,
      tap('Sync to phone'),
      preview => preview.run(5_000),
    ],
  },
  {
    name: 'review-no-speaker',
    text: 'no speaker',
    ...seedEndedGame(),
    steps: [setConditions({hasAudioOutput: false}), openReview],
  },
  {
    name: 'review-delete',
    text: 'It isn’t synced',
    ...seedEndedGame(),
    steps: [openReview, tap('Delete game')],
  },
  {
    name: 'notice-session',
    text: 'Alerts may not',
    steps: [setConditions({canStartSession: false}), tap('New game', 'Start')],
  },
  {
    name: 'dimmed-stopped',
    text: 'H 2 · A 3',
    clockFace: true,
    ...seedActiveGame(),
    steps: [dimWatch],
  },
  {
    name: 'dimmed-running',
    text: '8 min',
    clockFace: true,
    ...seedActiveGame(RUNNING),
    steps: [startRecording, dimWatch],
  },
  {
    name: 'dimmed-halftime',
    text: '15 min',
    clockFace: true,
    ...seedActiveGame(HALFTIME),
    steps: [dimWatch],
  },
];

module.exports = {WATCH_STATES};
