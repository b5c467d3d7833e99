import {computeChecksum} from './encoding';
import {
  CHUNK_BASE64_LENGTH,
  MAX_ITEM_BYTE_COUNTS,
  type ChunkHeader,
} from './messages';
import {SyncError} from './SyncError';

function assertSizeLimits(header: ChunkHeader, chunkBase64: string): void {
  const maxByteCount = MAX_ITEM_BYTE_COUNTS[header.item.kind];
  const byteCount = (header.itemBase64Length / 4) * 3;
  if (byteCount > maxByteCount || chunkBase64.length > CHUNK_BASE64_LENGTH) {
    throw new SyncError(
      'oversized',
      `${header.item.kind} must be at most ${maxByteCount} bytes, in chunks of at most ${CHUNK_BASE64_LENGTH} Base64 characters`,
    );
  }
}

/**
 * Returns a function that adds a chunk and returns the whole item once its last
 * chunk has arrived, and null before. One item is assembled at a time.
 */
export function createChunkAssembler() {
  let transfer = {itemChecksum: -1, itemBase64: ''};

  return function addChunk(
    header: ChunkHeader,
    chunkBase64: string,
  ): string | null {
    assertSizeLimits(header, chunkBase64);
    const {itemChecksum, itemBase64Length, chunkIndex} = header;
    if (chunkIndex === 0 && transfer.itemChecksum !== itemChecksum) {
      transfer = {itemChecksum, itemBase64: ''};
    }
    const offset = chunkIndex * CHUNK_BASE64_LENGTH;
    if (
      transfer.itemChecksum !== itemChecksum ||
      offset > transfer.itemBase64.length
    ) {
      throw new SyncError('malformed', `chunk ${chunkIndex} is out of order`);
    }
    // A lower offset is a repeated chunk, which is already included.
    if (offset === transfer.itemBase64.length) {
      transfer.itemBase64 += chunkBase64;
    }
    if (offset + chunkBase64.length < itemBase64Length) {
      return null;
    }
    const {itemBase64} = transfer;
    transfer = {itemChecksum: -1, itemBase64: ''};
    if (computeChecksum(itemBase64) !== itemChecksum) {
      throw new SyncError('malformed', `item checksum must be ${itemChecksum}`);
    }
    return itemBase64;
  };
}
