import type { Application } from './application';
import type { Stage } from './stages';

/** The furthest first, so that good news and the next appointment lead the list. */
const GROUP_ORDER: readonly Stage[] = [
  'offered',
  'interview',
  'shortlisted',
  'viewed',
  'submitted',
  'rejected',
  'withdrawn',
];

export type ApplicationListItem =
  | { type: 'heading'; id: Stage; count: number }
  | { type: 'application'; id: string; application: Application };

/** One flat list with a heading before each stage that has applications. */
export function groupByStage(applications: Application[]): ApplicationListItem[] {
  return GROUP_ORDER.flatMap((stage): ApplicationListItem[] => {
    const items = applications
      .filter((application) => application.stage === stage)
      .map((application) => ({ type: 'application' as const, id: application.id, application }));
    if (items.length === 0) return [];
    return [{ type: 'heading', id: stage, count: items.length }, ...items];
  });
}
