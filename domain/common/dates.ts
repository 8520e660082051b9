import { lightFormat } from 'date-fns/lightFormat';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Ulaanbaatar is UTC+8 all year.
const UTC_OFFSET_MS = 8 * HOUR_MS;

function toLocalIsoString(timeMs: number): string {
  return new Date(timeMs + UTC_OFFSET_MS).toISOString();
}

/** The Ulaanbaatar calendar day of `timeMs`, as `yyyy-MM-dd`. */
export function getDay(timeMs: number): string {
  return toLocalIsoString(timeMs).slice(0, 10);
}

/** Epoch milliseconds of an Ulaanbaatar `day` (`yyyy-MM-dd`) and `time` (`HH:mm`). */
export function toTimeMs(day: string, time = '00:00'): number {
  return Date.parse(`${day}T${time}:00Z`) - UTC_OFFSET_MS;
}

/** The first instant after `day`; a deadline includes its whole day. */
export function getDayEndMs(day: string): number {
  return toTimeMs(day) + DAY_MS;
}

/** Ulaanbaatar calendar days from `earlierMs` to `laterMs`. */
export function countCalendarDays(earlierMs: number, laterMs: number): number {
  return (toTimeMs(getDay(laterMs)) - toTimeMs(getDay(earlierMs))) / DAY_MS;
}

/** `2027-02-10` as `2027.02.10`. */
export function formatDay(day: string): string {
  return lightFormat(new Date(`${day}T12:00:00`), 'yyyy.MM.dd');
}

/** `timeMs` as `2027.02.10` in Ulaanbaatar. */
export function formatDate(timeMs: number): string {
  return formatDay(getDay(timeMs));
}

/** `timeMs` as `14:30` in Ulaanbaatar. */
export function formatTime(timeMs: number): string {
  return toLocalIsoString(timeMs).slice(11, 16);
}

/** `timeMs` as `2027.02.10 · 14:30` in Ulaanbaatar. */
export function formatDateTime(timeMs: number): string {
  return `${formatDate(timeMs)} · ${formatTime(timeMs)}`;
}
