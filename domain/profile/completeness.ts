import type { User } from '../users/user';
import type { CvEntry, CvSection } from './cv';

export type CompletenessStep = CvSection | 'headline' | 'phone' | 'avatar';

export interface Completeness {
  /** From 0 to 1. */
  score: number;
  /** Null once the profile is complete. */
  nextStep: CompletenessStep | null;
}

// In the order in which they are suggested: what an employer reads first comes first.
const STUDENT_STEPS = [
  { step: 'headline', weight: 15 },
  { step: 'education', weight: 20 },
  { step: 'skill', weight: 15 },
  { step: 'experience', weight: 15 },
  { step: 'phone', weight: 10 },
  { step: 'project', weight: 15 },
  { step: 'avatar', weight: 10 },
] as const;

const NON_STUDENT_STEPS = [
  { step: 'headline', weight: 50 },
  { step: 'avatar', weight: 50 },
] as const;

export function calculateCompleteness(
  user: Pick<User, 'role' | 'headline' | 'avatarKey'>,
  phone: string | null,
  entries: readonly Pick<CvEntry, 'section'>[],
): Completeness {
  const completedSteps = new Set<CompletenessStep>(entries.map(({ section }) => section));
  if (user.headline) completedSteps.add('headline');
  if (user.avatarKey) completedSteps.add('avatar');
  if (phone) completedSteps.add('phone');

  const steps = user.role === 'student' ? STUDENT_STEPS : NON_STUDENT_STEPS;
  const missingSteps = steps.filter(({ step }) => !completedSteps.has(step));
  const missingWeight = missingSteps.reduce((sum, { weight }) => sum + weight, 0);
  return { score: (100 - missingWeight) / 100, nextStep: missingSteps[0]?.step ?? null };
}
