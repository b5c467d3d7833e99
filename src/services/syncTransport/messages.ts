import * as v from 'valibot';
import {IdSchema} from 'domain/identifiers';
import type {Manifest} from 'domain/manifest';
import {CountSchema} from 'domain/numbers';
import type {Settings} from 'domain/settings';
import {REFUSAL_REASONS} from './SyncError';

/** 64,512 bytes. A multiple of 4, so that Base64 chunks decode on their own. */
export const CHUNK_BASE64_LENGTH = 86_016;

export const MAX_ITEM_BYTE_COUNTS = {
  game: 1_000_000,
  settings: 1_000_000,
  recording: 2_000_000,
};

const ItemAddressSchema = v.variant('kind', [
  v.object({kind: v.literal('game'), id: IdSchema}),
  v.object({kind: v.literal('recording'), id: IdSchema, gameId: IdSchema}),
  v.object({kind: v.literal('settings'), id: v.literal('settings')}),
]);

export const ChunkHeaderSchema = v.object({
  item: ItemAddressSchema,
  itemChecksum: CountSchema,
  itemBase64Length: CountSchema,
  chunkIndex: CountSchema,
});

const AcknowledgementSchema = v.object({
  /** The revision of the game or the settings that the receiver now holds. */
  revision: CountSchema,
  missingRecordingIds: v.array(IdSchema),
});

export const ReplySchema = v.variant('status', [
  v.object({status: v.literal('continue')}),
  v.object({
    status: v.literal('stored'),
    id: v.string(),
    ...AcknowledgementSchema.entries,
  }),
  v.object({
    status: v.literal('refused'),
    reason: v.picklist(REFUSAL_REASONS),
    detail: v.string(),
  }),
]);

export type ItemAddress = v.InferOutput<typeof ItemAddressSchema>;
export type ChunkHeader = v.InferOutput<typeof ChunkHeaderSchema>;
export type Acknowledgement = v.InferOutput<typeof AcknowledgementSchema>;
export type Reply = v.InferOutput<typeof ReplySchema>;

export interface ReceivedRecording {
  id: string;
  gameId: string;
  audioBase64: string;
  audioChecksum: number;
}

/** Each method resolves only after it has durably stored its item. */
export interface ReceiveHandler {
  receiveGame?(manifest: Manifest): Promise<Acknowledgement>;
  receiveRecording?(recording: ReceivedRecording): Promise<Acknowledgement>;
  receiveSettings?(settings: Settings): Promise<Acknowledgement>;
  reportNewerFormat(): void;
}
