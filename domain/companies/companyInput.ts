import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { createLineSchema, createTextSchema, idSchema } from '../common/fields';
import { mediaKeySchema } from '../media/media';
import {
  MAX_COMPANY_DESCRIPTION_LENGTH,
  MAX_COMPANY_NAME_LENGTH,
  sizeRangeSchema,
} from './company';
import { locationInputSchema } from './locationInput';

export const companyInputSchema = z.object({
  /** Chosen by the client for a new company, so that a retry creates one. */
  companyId: idSchema,
  name: createLineSchema(1, MAX_COMPANY_NAME_LENGTH),
  description: createTextSchema(1, MAX_COMPANY_DESCRIPTION_LENGTH),
  sizeRange: sizeRangeSchema,
  location: locationInputSchema,
  logoKey: mediaKeySchema.nullable(),
});
export type CompanyInput = z.infer<typeof companyInputSchema>;

export const saveCompanyContract = {
  name: 'saveCompany',
  input: companyInputSchema,
  output: z.null(),
} satisfies CallableContract;

export const setCompanyVerifiedContract = {
  name: 'setCompanyVerified',
  input: z.object({
    companyId: idSchema,
    /** The name that the editor saw. The mark is never given to another. */
    name: z.string().max(MAX_COMPANY_NAME_LENGTH),
    isVerified: z.boolean(),
  }),
  output: z.null(),
} satisfies CallableContract;
