import type { CvEntry } from '@garaa/domain/profile/cv';

/** A finished job. */
export function buildCvEntry(overrides: Partial<CvEntry> = {}): CvEntry {
  return {
    id: 'entry',
    section: 'experience',
    title: 'Кассчин',
    organisation: 'Хөрш Маркет',
    startDate: '2026-06-01',
    endDate: '2026-08-31',
    description: null,
    level: null,
    ...overrides,
  };
}
