import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { getDay } from '../common/dates';
import { idSchema, timestampSchema } from '../common/fields';
import { companySummarySchema } from '../companies/company';

/** `cvs/{userId}/views/{id}`. `company` is the company as it was on that day. */
export const cvViewSchema = z.object({
  id: z.string(),
  companyId: idSchema,
  company: companySummarySchema,
  viewedAt: timestampSchema,
});
export type CvView = z.infer<typeof cvViewSchema>;

/** One id for a company's views of a CV within an Ulaanbaatar day. */
export function getCvViewId(companyId: string, timeMs: number): string {
  return `${companyId}_${getDay(timeMs)}`;
}

export const recordProfileCvViewContract = {
  name: 'recordProfileCvView',
  input: z.object({ userId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export function countViewingCompanies(views: readonly CvView[]): number {
  return new Set(views.map(({ companyId }) => companyId)).size;
}
