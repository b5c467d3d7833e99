import * as v from 'valibot';
import {FoulSchema} from 'domain/foul';
import {GameSchema} from 'domain/game';
import {IdSchema} from 'domain/identifiers';
import {SettingsSchema} from 'domain/settings';
import {TimeAnchorSchema, type TimeAnchor} from 'domain/timeAnchor';
import type {WatchServices} from 'services/watchServices';
import {createGameRepository} from './gameRepository';
import {createRecordStore, type RecordStoreEvents} from './recordStore';

export function createWatchRepositories(
  {storage, audioFiles}: WatchServices,
  events: RecordStoreEvents,
) {
  const records = createRecordStore(storage, events);
  const anchorRecord = records.defineRecord('timeAnchor', TimeAnchorSchema);
  let storedAnchor: TimeAnchor | undefined;

  return {
    games: createGameRepository(records, GameSchema, FoulSchema, audioFiles),
    settings: records.defineRecord('settings', SettingsSchema),
    activeGameId: records.defineRecord('activeGameId', v.nullable(IdSchema)),
    timeAnchor: {
      async load() {
        storedAnchor = await anchorRecord.load();
        return storedAnchor;
      },
      saveIfChanged(anchor: TimeAnchor) {
        if (anchor !== storedAnchor) {
          storedAnchor = anchor;
          anchorRecord.save(anchor);
        }
      },
    },
    flush: records.flush,
  };
}

export type WatchRepositories = ReturnType<typeof createWatchRepositories>;
