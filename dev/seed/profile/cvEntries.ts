import type { CvEntry, CvSection, SkillLevel } from '@garaa/domain/profile/cv';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

export type SeedCvEntry = Omit<CvEntry, 'id'>;

/** Months before today. Without an end, the entry is ongoing. */
type Period = [startMonthsAgo: number, endMonthsAgo?: number];

const ACADEMIC_YEAR_START_MONTH_INDEX = 8;

function getMonthStart(monthsAgo: number): string {
  return format(subMonths(Date.now(), monthsAgo), 'yyyy-MM-01');
}

export function buildDatedEntry(
  section: Exclude<CvSection, 'skill'>,
  title: string,
  organisation: string | null,
  [startMonthsAgo, endMonthsAgo]: Period,
  description: string | null,
): SeedCvEntry {
  return {
    section,
    title,
    organisation,
    startDate: getMonthStart(startMonthsAgo),
    endDate: endMonthsAgo === undefined ? null : getMonthStart(endMonthsAgo),
    description,
    level: null,
  };
}

/** An ongoing bachelor's degree that is now in its `studyYear`. */
export function buildDegree(
  subject: string,
  school: string,
  studyYear: number,
  description: string | null = null,
): SeedCvEntry {
  const monthsIntoYear = (new Date().getMonth() + 12 - ACADEMIC_YEAR_START_MONTH_INDEX) % 12;
  const period: Period = [monthsIntoYear + (studyYear - 1) * 12];
  return buildDatedEntry('education', `${subject}, бакалавр`, school, period, description);
}

export function buildSkills(levelsByTitle: Record<string, SkillLevel>): SeedCvEntry[] {
  return Object.entries(levelsByTitle).map(([title, level]) => ({
    section: 'skill',
    title,
    organisation: null,
    startDate: null,
    endDate: null,
    description: null,
    level,
  }));
}
