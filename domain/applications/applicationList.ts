import { getApplicationId, getNextAttemptNumber, type Application } from './application';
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

/** Whether to suggest another attempt: `application` is the latest one and ended without an offer. */
export function canReapply(application: Application, applications: Application[]): boolean {
  if (application.stage === 'offered' || application.vacancy.status === 'closed') return false;
  const attemptNumber = getNextAttemptNumber(application);
  if (attemptNumber === null) return false;
  const nextId = getApplicationId(application.vacancyId, application.userId, attemptNumber);
  return !applications.some(({ id }) => id === nextId);
}
