import CRC32 from 'crc-32';
import * as v from 'valibot';
import {SyncError} from './SyncError';

const SYNC_FORMAT_VERSION = 1;

const VersionSchema = v.object({version: v.number()});

/** The unsigned CRC-32 of ASCII text. */
export function computeChecksum(text: string): number {
  return CRC32.bstr(text) >>> 0; // eslint-disable-line no-bitwise
}

function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
): Output {
  const result = v.safeParse(schema, value, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    const path = v.getDotPath(issue) ?? 'message';
    throw new SyncError('malformed', `${path}: ${issue.message}`);
  }
  return result.output;
}

const JsonSchema = v.pipe(v.string(), v.parseJson());

export function encodeJsonItem(value: unknown): string {
  return btoa(stringifyAsAscii(value));
}

export function decodeJsonItem<Output>(
  schema: v.GenericSchema<unknown, Output>,
  itemBase64: string,
): Output {
  return parseValue(schema, parseValue(JsonSchema, atob(itemBase64)));
}

/** Returns `<checksum> <JSON>`. The checksum also covers `bodyBase64`. */
export function encodeFrame(message: object, bodyBase64 = ''): string {
  const json = stringifyAsAscii({version: SYNC_FORMAT_VERSION, ...message});
  return `${computeChecksum(json + bodyBase64)} ${json}`;
}

export function decodeFrame<Output>(
  schema: v.GenericSchema<unknown, Output>,
  frame: string,
  bodyBase64 = '',
): Output {
  const separatorIndex = frame.indexOf(' ');
  const json = frame.slice(separatorIndex + 1);
  const checksum = String(computeChecksum(json + bodyBase64));
  if (frame.slice(0, separatorIndex) !== checksum) {
    throw new SyncError('malformed', `frame checksum must be ${checksum}`);
  }
  const message = parseValue(JsonSchema, json);
  const {version} = parseValue(VersionSchema, message);
  if (version !== SYNC_FORMAT_VERSION) {
    throw new SyncError(
      version > SYNC_FORMAT_VERSION ? 'newerFormat' : 'malformed',
      `version must be ${SYNC_FORMAT_VERSION}, received ${version}`,
    );
  }
  return parseValue(schema, message);
}
