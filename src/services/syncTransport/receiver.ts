import {ManifestSchema} from 'domain/manifest';
import {SettingsSchema} from 'domain/settings';
import type {LinkRequest} from 'native/NativeDeviceLink';
import {createChunkAssembler} from './chunkAssembler';
import {decodeFrame, decodeJsonItem, encodeFrame} from './encoding';
import {
  ChunkHeaderSchema,
  type Acknowledgement,
  type ChunkHeader,
  type ReceiveHandler,
  type Reply,
} from './messages';
import {getSyncFailure, SyncError} from './SyncError';

function storeItem(
  handler: ReceiveHandler,
  {item, itemChecksum}: ChunkHeader,
  itemBase64: string,
): Promise<Acknowledgement> | undefined {
  switch (item.kind) {
    case 'game':
      return handler.receiveGame?.(decodeJsonItem(ManifestSchema, itemBase64));
    case 'settings':
      return handler.receiveSettings?.(
        decodeJsonItem(SettingsSchema, itemBase64),
      );
    case 'recording':
      return handler.receiveRecording?.({
        id: item.id,
        gameId: item.gameId,
        audioBase64: itemBase64,
        audioChecksum: itemChecksum,
      });
  }
}

function createRefusal(error: unknown): Reply {
  const failure = getSyncFailure(error);
  // Any error that the protocol did not raise came from the handler's storage.
  const reason =
    failure === 'transferFailed' || failure === 'unreachable'
      ? 'storageFailed'
      : failure;
  return {status: 'refused', reason, detail: String(error).slice(0, 200)};
}

/** Returns a function that resolves with the encoded reply to a request. */
export function createReceiver(handler: ReceiveHandler) {
  const addChunk = createChunkAssembler();

  async function receiveChunk(request: LinkRequest): Promise<Reply> {
    const {header: frame, bodyBase64} = request;
    const header = decodeFrame(ChunkHeaderSchema, frame, bodyBase64);
    const itemBase64 = addChunk(header, bodyBase64);
    if (itemBase64 === null) {
      return {status: 'continue'};
    }
    const {kind, id} = header.item;
    const acknowledgement = await storeItem(handler, header, itemBase64);
    if (acknowledgement === undefined) {
      throw new SyncError('malformed', `this device accepts no ${kind}`);
    }
    return {status: 'stored', id, ...acknowledgement};
  }

  return async function handleRequest(request: LinkRequest): Promise<string> {
    const reply = await receiveChunk(request).catch(createRefusal);
    if (reply.status === 'refused' && reply.reason === 'newerFormat') {
      handler.reportNewerFormat();
    }
    return encodeFrame(reply);
  };
}
