import type {FoulContent} from 'domain/foul';
import {OVERTIME_QUARTER, type Period} from 'domain/game';
import {MINUTE_MS, SECOND_MS} from 'domain/numbers';
import {roundUpToSeconds, TENTH_MS} from 'domain/rounding';
import {i18n, t} from './translate';

const DATE_FORMATS = {
  defaultTitle: '%b %-d %-I:%M %p',
  full: '%A, %B %-d · %-I:%M %p',
  monthAndYear: '%B %Y',
  month: '%b',
  day: '%-d',
};

const STORAGE_UNITS = [
  ['GB', 1e9],
  ['MB', 1e6],
] as const;

/** `7:41` */
export function formatSeconds(totalSec: number): string {
  const seconds = String(totalSec % 60).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}

/** `07:41`, rounded up. */
export function formatCountdown(remainingMs: number): string {
  return formatSeconds(roundUpToSeconds(remainingMs)).padStart(5, '0');
}

/** Splits a value from `roundUpGameClockMs` into `00:42` and `.7`. */
export function formatGameClock(displayedMs: number) {
  const fractionMs = displayedMs % SECOND_MS;
  const showsTenths = displayedMs > 0 && displayedMs < MINUTE_MS;
  return {
    time: formatCountdown(displayedMs - fractionMs),
    tenths: showsTenths ? `.${fractionMs / TENTH_MS}` : '',
  };
}

/** `Q2`, `OT` or `OT2` */
export function formatQuarter({
  quarter,
  overtimeCount,
}: Pick<Period, 'quarter' | 'overtimeCount'>): string {
  return quarter === OVERTIME_QUARTER
    ? t('common.overtime', {count: overtimeCount})
    : t('common.quarter', {quarter});
}

/** `Halftime`, or the quarter. */
export function formatPeriod(period: Period): string {
  return period.status === 'halftime'
    ? t('common.halftime')
    : formatQuarter(period);
}

/** `0:18`. Any captured audio counts as at least one second. */
export function formatRecordingLength(durationMs: number): string {
  const minSec = durationMs > 0 ? 1 : 0;
  return formatSeconds(Math.max(minSec, Math.round(durationMs / SECOND_MS)));
}

/** `Q2 07:41` */
export function formatFoulTime(foul: FoulContent): string {
  return `${formatQuarter(foul)} ${formatCountdown(foul.gameClockMs)}`;
}

/** `Q2 07:41 · 0:18` */
export function formatFoulLabel(foul: FoulContent): string {
  return `${formatFoulTime(foul)} · ${formatRecordingLength(foul.durationMs)}`;
}

/** `+10` or `−10` */
export function formatSigned(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

export function formatDate(
  timestamp: string | number,
  format: keyof typeof DATE_FORMATS,
): string {
  return i18n.strftime(new Date(timestamp), DATE_FORMATS[format]);
}

/** `2h 24m` */
export function formatGameDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? t('phone.detail.hoursAndMinutes', {hours, minutes})
    : t('phone.detail.minutes', {minutes});
}

/** `1.4 MB`, in the decimal units of Android's storage settings. */
export function formatByteCount(byteCount: number): string {
  const [unit, unitByteCount] = STORAGE_UNITS.find(
    ([, minByteCount]) => byteCount >= minByteCount,
  ) ?? ['kB', 1e3];
  const size = byteCount / unitByteCount;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`;
}
