import {CountSchema} from 'domain/numbers';
import {ReceivedFoulSchema, ReceivedGameSchema} from 'domain/receivedGame';
import {SettingsSchema} from 'domain/settings';
import type {PhoneServices} from 'services/phoneServices';
import {createGameRepository} from './gameRepository';
import {createRecordStore, type RecordStoreEvents} from './recordStore';
import {createTaskQueue} from './taskQueue';

export function createPhoneRepositories(
  {storage, audioFiles, fileSharing}: PhoneServices,
  events: RecordStoreEvents,
) {
  const records = createRecordStore(storage, events);
  return {
    games: createGameRepository(
      records,
      ReceivedGameSchema,
      ReceivedFoulSchema,
      audioFiles,
      fileSharing.removeCopies,
    ),
    settings: records.defineRecord('settings', SettingsSchema),
    deliveredSettingsRevision: records.defineRecord(
      'deliveredSettingsRevision',
      CountSchema,
    ),
    flush: records.flush,
    /** Keeps imports and deletes, which span records and files, from interleaving. */
    runExclusively: createTaskQueue(),
  };
}

export type PhoneRepositories = ReturnType<typeof createPhoneRepositories>;
