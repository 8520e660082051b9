import { z } from 'zod';
import { idSchema } from '../common/fields';
import { STAGES, type Stage } from './stages';

const countSchema = z.number().default(0);

/** `companies/{companyId}/applicantCounts/{vacancyId}`: the applications at each stage. */
export const applicantCountsSchema = z.object({
  id: idSchema,
  submitted: countSchema,
  viewed: countSchema,
  shortlisted: countSchema,
  interview: countSchema,
  offered: countSchema,
  rejected: countSchema,
  withdrawn: countSchema,
});
export type ApplicantCounts = z.infer<typeof applicantCountsSchema>;

export function createEmptyCounts(vacancyId: string): ApplicantCounts {
  return applicantCountsSchema.parse({ id: vacancyId });
}

export function sumCounts(counts: ApplicantCounts, stages: readonly Stage[] = STAGES): number {
  return stages.reduce((total, stage) => total + counts[stage], 0);
}
