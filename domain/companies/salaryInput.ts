import { z } from 'zod';
import { MAX_SALARY, MIN_SALARY, parseSalary } from '../jobs/parseSalary';
import { toMonthlyAmount, type Salary } from '../jobs/salary';
import { salaryPeriodSchema } from '../jobs/vacancy';

// Far below any wage: it only catches hourly pay that was entered as monthly.
const MIN_PLAUSIBLE_MONTHLY_AMOUNT = 50_000;
// About 180,000₮ an hour: it only catches monthly pay that was entered as hourly or daily.
const MAX_PLAUSIBLE_CONVERTED_AMOUNT = 30_000_000;

const amountSchema = z.int().min(MIN_SALARY).max(MAX_SALARY).nullable();

function isOrderedRange({ salaryMin, salaryMax }: Salary): boolean {
  return salaryMin === null || salaryMax === null || salaryMin <= salaryMax;
}

function isPlausibleForPeriod({ salaryMin, salaryMax, salaryPeriod }: Salary): boolean {
  const maxAmount = salaryPeriod === 'month' ? MAX_SALARY : MAX_PLAUSIBLE_CONVERTED_AMOUNT;
  return [salaryMin, salaryMax]
    .filter((amount) => amount !== null)
    .map((amount) => toMonthlyAmount(amount, salaryPeriod))
    .every((amount) => amount >= MIN_PLAUSIBLE_MONTHLY_AMOUNT && amount <= maxAmount);
}

export const salaryInputSchema = z
  .object({ salaryMin: amountSchema, salaryMax: amountSchema, salaryPeriod: salaryPeriodSchema })
  .refine(isOrderedRange, { path: ['salaryMax'], error: 'salary_range_reversed' })
  .refine(isPlausibleForPeriod, { path: ['salaryPeriod'], error: 'salary_period_mismatch' });

const typedAmountSchema = z.string().transform((text, context) => {
  const salary = parseSalary(text);
  if (salary.isValid) return salary.amount;
  context.addIssue({ code: 'custom', message: salary.errorCode });
  return z.NEVER;
});

/** A salary whose amounts are text as people type it, such as `1,5 сая`. */
export const typedSalarySchema = z
  .object({
    salaryMin: typedAmountSchema,
    salaryMax: typedAmountSchema,
    salaryPeriod: salaryPeriodSchema,
  })
  .pipe(salaryInputSchema);
