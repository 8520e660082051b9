import { vacancyFiltersSchema, type VacancyFilters } from '@garaa/domain/jobs/filters';

/** Reads a route's `filters` JSON. Null if it is absent, or malformed as a link's may be. */
export function parseFiltersParam(json = ''): VacancyFilters | null {
  try {
    return vacancyFiltersSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
