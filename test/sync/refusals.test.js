import {
  computeChecksum,
  encodeFrame,
  encodeJsonItem,
} from 'services/syncTransport/encoding';
import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storePhoneGame, storeWatchGame} from '../../dev/sampleData/storeGame';
import {createApps, performAction, advanceTime} from '../support/apps';
import {readRecords, START_MS} from '../support/devices';

const SAMPLE = buildSampleGame(START_MS, 1);
const GAME = SAMPLE.game;
const FOUL = {...SAMPLE.fouls[0], audioChecksum: 1};
const GAME_ITEM = {kind: 'game', id: GAME.id};
const RECORDING_ITEM = {kind: 'recording', id: FOUL.id, gameId: GAME.id};

function createFrame(item, bodyBase64, headerOverrides) {
  const header = {
    item,
    itemChecksum: computeChecksum(bodyBase64),
    itemBase64Length: bodyBase64.length,
    chunkIndex: 0,
    ...headerOverrides,
  };
  return {header: encodeFrame(header, bodyBase64), bodyBase64};
}

const createGameFrame = (game, fouls = []) =>
  createFrame(GAME_ITEM, encodeJsonItem({game, fouls}));
const parseReply = reply => JSON.parse(reply.slice(reply.indexOf(' ')));

test.each([
  ['an empty header', {header: '', bodyBase64: ''}, 'malformed'],
  [
    'a wrong frame checksum',
    {...createGameFrame(GAME), bodyBase64: 'AAAA'},
    'malformed',
  ],
  [
    'a wrong item checksum',
    createFrame(GAME_ITEM, 'AAAA', {itemChecksum: 1}),
    'malformed',
  ],
  [
    'a chunk out of order',
    createFrame(GAME_ITEM, 'AAAA', {chunkIndex: 2}),
    'malformed',
  ],
  [
    'a body that is not JSON',
    createFrame(GAME_ITEM, btoa('{"game":')),
    'malformed',
  ],
  [
    'a path as an id',
    createFrame({...RECORDING_ITEM, id: '../databases/hashmark'}, 'AAAA'),
    'malformed',
  ],
  [
    'a path as a foul id',
    createGameFrame(GAME, [{...FOUL, id: '../x'}]),
    'malformed',
  ],
  ['an invalid quarter', createGameFrame({...GAME, quarter: 9}), 'malformed'],
  [
    'a 61-character title',
    createGameFrame({...GAME, title: 'x'.repeat(61)}),
    'malformed',
  ],
  ['a repeated foul id', createGameFrame(GAME, [FOUL, FOUL]), 'malformed'],
  [
    'a foul of another game',
    createGameFrame(GAME, [{...FOUL, gameId: FOUL.id}]),
    'malformed',
  ],
  [
    'over 1 MB of JSON',
    createFrame(GAME_ITEM, 'AAAA', {itemBase64Length: 1_333_336}),
    'oversized',
  ],
  [
    'over 2 MB of audio',
    createFrame(RECORDING_ITEM, 'AAAA', {itemBase64Length: 2_666_668}),
    'oversized',
  ],
  [
    'audio with another checksum',
    createFrame(RECORDING_ITEM, 'AAAA'),
    'unknownRecording',
  ],
  [
    'a newer format',
    createFrame(GAME_ITEM, 'AAAA', {version: 2}),
    'newerFormat',
  ],
])(
  '%s is refused at once and changes nothing',
  async (_name, frame, reason) => {
    const {phone, link} = createApps();
    const {disk} = phone.device;
    storePhoneGame(disk, SAMPLE);
    await phone.launch();
    const diskBefore = {
      records: new Map(disk.records),
      files: new Map(disk.files),
    };
    let reply;

    await performAction(() =>
      link.deliver('phone', frame).then(text => (reply = parseReply(text))),
    );

    expect(reply).toMatchObject({status: 'refused', reason});
    expect(disk).toEqual(diskBefore);
  },
);

test('an earlier revision does not replace a later one', async () => {
  const {phone, link} = createApps();
  await phone.launch();

  await performAction(() =>
    link.deliver('phone', createGameFrame({...GAME, revision: 8})),
  );
  await performAction(() =>
    link.deliver('phone', createGameFrame({...GAME, revision: 7, quarter: 2})),
  );

  expect(readRecords(phone.device, 'game/')).toMatchObject([
    {revision: 8, quarter: 4},
  ]);
});

test('a newer format stays on the watch, and both apps ask for an update', async () => {
  const {watch, phone, link} = createApps();
  storeWatchGame(watch.device.disk, SAMPLE);
  await watch.launch();
  await phone.launch();
  link.transmit = (_frame, deliver) =>
    deliver({header: encodeFrame({version: 2}), bodyBase64: ''});

  await watch.tap(/^Sample game/, 'Sync to phone');

  expect(watch.hasText('Update both apps')).toBe(true);
  expect(watch.getFoulLabels()).toHaveLength(1);
  expect(
    phone.hasText('Update Hashmark on your watch and phone to sync.'),
  ).toBe(true);
});

test('a game at the limit of 1,000 fouls syncs in chunks', async () => {
  const {watch, phone} = createApps();
  storeWatchGame(
    watch.device.disk,
    buildSampleGame(START_MS, 1_000, {syncState: 'pending'}),
    () => '',
  );

  await phone.launch();
  await watch.launch();
  await advanceTime();

  expect(phone.hasControl(/1000 fouls, Synced$/)).toBe(true);
});
