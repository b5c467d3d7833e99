import fc from 'fast-check';
import {advanceTimers, readRecord, readRecords} from '../support/devices';
import {MESSAGE_FAULTS, SyncScenario} from './SyncScenario';

const EVENT_NAMES = [
  'wait',
  'changeLink',
  'togglePhoneDisk',
  'killWatch',
  'killPhone',
  'tapSync',
  'tapClock',
  'renameOnPhone',
  'writeNoteOnPhone',
  'deleteOnPhone',
];

const amount = fc.noBias(fc.integer({min: 0, max: 60_000}));

const MESSAGE_FAULT_SCHEDULE = fc.array(
  fc.record({
    kind: fc.constantFrom('none', 'none', ...Object.keys(MESSAGE_FAULTS)),
    amount,
  }),
  {minLength: 10, maxLength: 40},
);
const EVENT_SCHEDULE = fc.array(
  fc.record({
    name: fc.constantFrom(...EVENT_NAMES),
    amount,
    waitMs: fc.constantFrom(0, 500, 2_000, 15_000, 35_000),
  }),
  {minLength: 8, maxLength: 25},
);

test('after any 500 fault schedules the phone has every game once, intact', async () => {
  await fc.assert(
    fc.asyncProperty(
      MESSAGE_FAULT_SCHEDULE,
      EVENT_SCHEDULE,
      async (messageFaults, events) => {
        const scenario = new SyncScenario(messageFaults);
        const {watch, phone} = scenario.devices;

        for (const event of events) {
          await scenario.events[event.name](event.amount);
          await advanceTimers(event.waitMs);
        }
        await scenario.recover();

        expect(scenario.earlySyncedGameIds).toEqual([]);
        expect(readRecords(watch, 'game/').map(game => game.syncState)).toEqual(
          ['synced', 'synced'],
        );
        expect(readRecords(phone, 'game/')).toHaveLength(2);
        expect(phone.disk.files).toEqual(scenario.audioByPath);
        for (const {game, fouls} of scenario.samples) {
          const storedFouls = readRecord(phone, `fouls/${game.id}`);
          expect(storedFouls.map(foul => foul.id)).toEqual(
            fouls.map(foul => foul.id),
          );
          expect(storedFouls[0].note).toBe(
            scenario.expectedNotes.get(game.id) ?? '',
          );
          expect(readRecord(phone, `game/${game.id}`)).toMatchObject({
            title: scenario.expectedTitles.get(game.id) ?? game.title,
            status: 'ended',
            clockRemainingMs: readRecord(watch, `game/${game.id}`)
              .clockRemainingMs,
          });
        }
      },
    ),
    {seed: 20_261_009, numRuns: 500},
  );
}, 180_000);
