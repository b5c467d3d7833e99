import type {Spec as DeviceLinkModule} from 'native/NativeDeviceLink';
import {computeChecksum, decodeFrame, encodeFrame} from './encoding';
import {
  CHUNK_BASE64_LENGTH,
  ReplySchema,
  type Acknowledgement,
  type ChunkHeader,
  type ItemAddress,
} from './messages';
import {getSyncFailure, SyncError} from './SyncError';

const ATTEMPT_TIMEOUT_MS = 30_000;

/** The delays before the second and the third attempt. */
const RETRY_DELAYS_MS = [1_000, 3_000];

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

async function attemptItem(
  link: DeviceLinkModule,
  item: ItemAddress,
  itemBase64: string,
): Promise<Acknowledgement> {
  const deadlineMs = performance.now() + ATTEMPT_TIMEOUT_MS;
  const itemChecksum = computeChecksum(itemBase64);
  const itemBase64Length = itemBase64.length;

  for (
    let offset = 0;
    offset < itemBase64Length && performance.now() < deadlineMs;
    offset += CHUNK_BASE64_LENGTH
  ) {
    const header: ChunkHeader = {
      item,
      itemChecksum,
      itemBase64Length,
      chunkIndex: offset / CHUNK_BASE64_LENGTH,
    };
    const chunkBase64 = itemBase64.slice(offset, offset + CHUNK_BASE64_LENGTH);
    const replyFrame = await link.sendRequest(
      encodeFrame(header, chunkBase64),
      chunkBase64,
      Math.ceil(deadlineMs - performance.now()),
    );
    const reply = decodeFrame(ReplySchema, replyFrame);
    if (reply.status === 'refused') {
      throw new SyncError(reply.reason, reply.detail);
    }
    if (reply.status === 'stored' && reply.id === item.id) {
      return reply;
    }
  }
  throw new SyncError('transferFailed', `${item.id} was not acknowledged`);
}

/**
 * Returns a function that sends one item. It rejects at once while the peer is
 * unreachable, and otherwise after three consecutive failures.
 */
export function createItemSender(
  link: DeviceLinkModule,
  checkReachability: () => Promise<boolean>,
) {
  async function assertReachable() {
    if (!(await checkReachability())) {
      throw new SyncError('unreachable', 'no peer is nearby');
    }
  }

  return async function sendItem(
    item: ItemAddress,
    itemBase64: string,
  ): Promise<Acknowledgement> {
    for (let attemptIndex = 0; ; attemptIndex++) {
      await assertReachable();
      try {
        return await attemptItem(link, item, itemBase64);
      } catch (error) {
        await assertReachable();
        const retryDelayMs = RETRY_DELAYS_MS[attemptIndex];
        const failure = getSyncFailure(error);
        const isPermanent =
          failure === 'newerFormat' || failure === 'unknownRecording';
        if (retryDelayMs === undefined || isPermanent) {
          throw error;
        }
        await waitForDelay(retryDelayMs);
      }
    }
  };
}

export type ItemSender = ReturnType<typeof createItemSender>;
