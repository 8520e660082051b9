import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/fields';
import { cityCodeSchema, districtCodeSchema } from '../common/locations';

export const MAX_COMPANY_NAME_LENGTH = 60;
export const MAX_COMPANY_DESCRIPTION_LENGTH = 2000;

export const sizeRangeSchema = z.enum(['1-10', '11-50', '51-200', '201-500', '500+']);

const responseMetricsSchema = z.object({
  applicationCount: z.number(),
  openedCount: z.number(),
  /** Null until an application has been opened. */
  medianOpenMs: z.number().nullable(),
});
export type ResponseMetrics = z.infer<typeof responseMetricsSchema>;

/** The document at `companies/{id}`. */
export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  sizeRange: sizeRangeSchema,
  city: cityCodeSchema,
  district: districtCodeSchema.nullable(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  logoKey: z.string().nullable(),
  ownerId: idSchema,
  isVerified: z.boolean(),
  memberCount: z.number(),
  /** `buildNameSearchKeys(name)`. */
  nameKeys: z.array(z.string()),
  responseMetrics: responseMetricsSchema.nullable(),
  createdAt: timestampSchema,
});
export type Company = z.infer<typeof companySchema>;

/** The copy of a company that its vacancies carry, so that a list reads no company. */
export const companySummarySchema = companySchema.pick({
  name: true,
  logoKey: true,
  isVerified: true,
});
export type CompanySummary = z.infer<typeof companySummarySchema>;

export function toCompanySummary({ name, logoKey, isVerified }: CompanySummary): CompanySummary {
  return { name, logoKey, isVerified };
}
