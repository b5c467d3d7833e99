import {SECOND_MS} from './numbers';

const HEADER_BYTE_COUNT = 7;
const SAMPLES_PER_FRAME = 1_024;
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000,
  12_000, 11_025, 8_000, 7_350,
];

/* eslint-disable no-bitwise -- ADTS header fields are not byte-aligned. */
function parseFrameHeader(bytes: string, offset: number) {
  const getByte = (index: number) => bytes.charCodeAt(offset + index);
  const hasSyncWord = getByte(0) === 0xff && getByte(1) >> 4 === 0xf;
  const sampleRateHz = SAMPLE_RATES_HZ[(getByte(2) >> 2) & 0xf];
  const byteCount =
    ((getByte(3) & 0x3) << 11) | (getByte(4) << 3) | (getByte(5) >> 5);
  const isComplete =
    byteCount >= HEADER_BYTE_COUNT && offset + byteCount <= bytes.length;
  return hasSyncWord && isComplete && sampleRateHz !== undefined
    ? {byteCount, sampleRateHz}
    : null;
}
/* eslint-enable no-bitwise */

/**
 * Returns the duration of the complete AAC frames at the start of `bytes`, a
 * binary string in the ADTS container. A truncated last frame is ignored.
 */
export function getAdtsDurationMs(bytes: string): number {
  let durationMs = 0;
  let offset = 0;
  let header = parseFrameHeader(bytes, offset);
  while (header !== null) {
    durationMs += (SAMPLES_PER_FRAME / header.sampleRateHz) * SECOND_MS;
    offset += header.byteCount;
    header = parseFrameHeader(bytes, offset);
  }
  return Math.floor(durationMs);
}
