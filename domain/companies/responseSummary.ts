import { DAY_MS, HOUR_MS } from '../common/dates';
import type { ResponseMetrics } from './company';

const MIN_METRICS_APPLICATION_COUNT = 5;

export interface ResponseSummary {
  openedPercent: number;
  /** The median time to open, rounded up; null until an application has been opened. */
  openTime: { unit: 'hours' | 'days'; count: number } | null;
}

function roundUpDuration(durationMs: number): ResponseSummary['openTime'] {
  return durationMs < DAY_MS
    ? { unit: 'hours', count: Math.max(1, Math.ceil(durationMs / HOUR_MS)) }
    : { unit: 'days', count: Math.ceil(durationMs / DAY_MS) };
}

/** Null while the company has too few applications for the figures to mean anything. */
export function summarizeResponses(metrics: ResponseMetrics | null): ResponseSummary | null {
  if (!metrics || metrics.applicationCount < MIN_METRICS_APPLICATION_COUNT) return null;
  return {
    // Rounding down shows 100% only when every application was opened.
    openedPercent: Math.floor((100 * metrics.openedCount) / metrics.applicationCount),
    openTime: metrics.medianOpenMs === null ? null : roundUpDuration(metrics.medianOpenMs),
  };
}
