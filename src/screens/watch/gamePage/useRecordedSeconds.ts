import {useCountdown} from 'components/watch/hooks/useTimeSample';
import {MAX_RECORDING_MS} from 'domain/foul';
import {SECOND_MS} from 'domain/numbers';

/** The whole seconds captured by a recording that stops at `endsAt`. */
export function useRecordedSeconds(endsAt: number): number {
  return useCountdown(endsAt, remainingMs =>
    Math.floor((MAX_RECORDING_MS - remainingMs) / SECOND_MS),
  );
}
