import {useHasPassed} from './useTimeSample';

const TAP_GUARD_MS = 1_000;

/**
 * For a control that a timer removes or replaces at `endsAt`. Its area must
 * ignore taps during `guarded`, since a finger may already be on its way.
 */
export function useExpiryPhase(
  endsAt: number | null,
): 'pending' | 'guarded' | 'expired' {
  const hasExpired = useHasPassed(endsAt);
  const hasGuardEnded = useHasPassed(
    endsAt === null ? null : endsAt + TAP_GUARD_MS,
  );
  if (endsAt === null || hasGuardEnded) {
    return 'expired';
  }
  return hasExpired ? 'guarded' : 'pending';
}
