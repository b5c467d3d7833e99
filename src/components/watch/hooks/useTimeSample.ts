import {useCallback, useSyncExternalStore} from 'react';
import {useIsVisible} from 'components/watch/Visibility';
import {useWatchServices} from 'services/ServicesContext';

const SAMPLE_INTERVAL_MS = 100;

/**
 * Returns `sample(nowMs)` and renders only when that value changes. Samples are
 * aligned to `endsAt` and stop after it, while it is null, and while hidden.
 */
export function useTimeSample<Value extends string | number | boolean>(
  endsAt: number | null,
  sample: (nowMs: number) => Value,
  intervalMs = SAMPLE_INTERVAL_MS,
): Value {
  const {timeSource} = useWatchServices();
  const isVisible = useIsVisible();

  const subscribe = useCallback(
    (onSample: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleSample() {
        const remainingMs =
          endsAt === null ? 0 : endsAt - timeSource.getNowMs();
        if (isVisible && remainingMs > 0) {
          timer = setTimeout(
            takeSample,
            remainingMs % intervalMs || intervalMs,
          );
        }
      }
      function takeSample() {
        // Scheduled first, so that a deadline passing in between is still sampled.
        scheduleSample();
        onSample();
      }
      takeSample();
      return () => clearTimeout(timer);
    },
    [endsAt, intervalMs, isVisible, timeSource],
  );

  return useSyncExternalStore(subscribe, () => sample(timeSource.getNowMs()));
}

/** Returns `round(remainingMs)` for a deadline; 0 ms remain while it is null. */
export function useCountdown(
  endsAt: number | null,
  round: (remainingMs: number) => number,
  intervalMs?: number,
): number {
  const sample = (nowMs: number) =>
    round(Math.max(0, (endsAt ?? nowMs) - nowMs));
  return useTimeSample(endsAt, sample, intervalMs);
}

/** Uses a single timer, which fires at `deadlineMs`. */
export function useHasPassed(deadlineMs: number | null): boolean {
  return useTimeSample(
    deadlineMs,
    nowMs => deadlineMs !== null && nowMs >= deadlineMs,
    Infinity,
  );
}
