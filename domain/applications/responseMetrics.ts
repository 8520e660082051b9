import type { ResponseMetrics } from '../companies/company';
import { getViewedAt, type Application } from './application';

/** The metrics describe a company's latest applications, so that their cost is bounded. */
export const METRICS_SAMPLE_SIZE = 100;

function calculateMedian(values: number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}

/** An application withdrawn before it was opened does not count against the company. */
export function calculateResponseMetrics(
  applications: Pick<Application, 'stage' | 'history' | 'createdAt'>[],
): ResponseMetrics {
  const counted = applications.filter(
    (application) => application.stage !== 'withdrawn' || getViewedAt(application) !== null,
  );
  const openDelaysMs = counted.flatMap((application) => {
    const viewedAt = getViewedAt(application);
    return viewedAt === null ? [] : [Math.max(0, viewedAt - application.createdAt)];
  });
  return {
    applicationCount: counted.length,
    openedCount: openDelaysMs.length,
    medianOpenMs: calculateMedian(openDelaysMs),
  };
}
