export const REFUSAL_REASONS = [
  'malformed',
  'oversized',
  'newerFormat',
  'unknownRecording',
  'storageFailed',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];
export type SyncFailure = RefusalReason | 'unreachable' | 'transferFailed';

export class SyncError extends Error {
  readonly reason: SyncFailure;

  constructor(reason: SyncFailure, detail: string) {
    super(`${reason}: ${detail}`);
    this.reason = reason;
  }
}

export function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.reason : 'transferFailed';
}
