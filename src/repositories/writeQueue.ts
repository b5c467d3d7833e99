import type {KeyValueStorage} from 'services/keyValueStorage';
import {createTaskQueue} from './taskQueue';

const RETRY_DELAY_MS = 5_000;

export interface WriteQueue {
  /**
   * Queues a value. Values queued in one synchronous block share a transaction,
   * and a failed transaction is retried until it succeeds.
   */
  write(key: string, value: string): void;
  /** Resolves once every queued value is stored; rejects if that fails. */
  flush(): Promise<void>;
  remove(key: string): Promise<void>;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  onFailureChange: (isFailing: boolean) => void,
): WriteQueue {
  // async-storage can reorder concurrent calls.
  const enqueue = createTaskQueue();
  const unsavedValues = new Map<string, string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setFailing(isFailing: boolean) {
    const wasFailing = retryTimer !== undefined;
    clearTimeout(retryTimer);
    retryTimer = isFailing
      ? setTimeout(flushInBackground, RETRY_DELAY_MS)
      : undefined;
    if (isFailing !== wasFailing) {
      onFailureChange(isFailing);
    }
  }

  async function saveValues() {
    const batch = [...unsavedValues];
    try {
      if (batch.length > 0) {
        await storage.setMany(Object.fromEntries(batch));
      }
    } catch (error) {
      setFailing(true);
      throw error;
    }
    for (const [key, value] of batch) {
      if (unsavedValues.get(key) === value) {
        unsavedValues.delete(key);
      }
    }
    setFailing(false);
  }

  function flushInBackground() {
    // `saveValues` has reported the failure and scheduled the retry.
    enqueue(saveValues).catch(() => undefined);
  }

  return {
    write(key, value) {
      unsavedValues.set(key, value);
      flushInBackground();
    },
    flush: () => enqueue(saveValues),
    remove: key =>
      enqueue(async () => {
        await storage.removeMany([key]);
        unsavedValues.delete(key);
      }),
  };
}
