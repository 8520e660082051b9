import type { SalaryPeriod, Vacancy } from './vacancy';

export type Salary = Pick<Vacancy, 'salaryMin' | 'salaryMax' | 'salaryPeriod'>;

const PERIODS_PER_MONTH: Record<SalaryPeriod, number> = { hour: 168, day: 21, month: 1 };

/** `amount` per `period` on the one scale that filters and sorts use: MNT a month. */
export function toMonthlyAmount(amount: number, period: SalaryPeriod): number {
  return amount * PERIODS_PER_MONTH[period];
}

/** The upper bound, else the lower, in MNT a month; null when no salary is stated. */
export function getMonthlySalary(salary: Salary): number | null {
  const amount = salary.salaryMax ?? salary.salaryMin;
  return amount === null ? null : toMonthlyAmount(amount, salary.salaryPeriod);
}

/** `1500000` as `1,500,000`. */
export function formatAmount(amount: number): string {
  return String(Math.round(amount)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1,500,000₮` or `9,000–11,000₮`, without the period; null when no salary is stated. */
export function formatSalaryRange({
  salaryMin,
  salaryMax,
}: Pick<Salary, 'salaryMin' | 'salaryMax'>): string | null {
  const amounts = [...new Set([salaryMin, salaryMax])].filter((amount) => amount !== null);
  return amounts.length === 0 ? null : `${amounts.map(formatAmount).join('–')}₮`;
}
