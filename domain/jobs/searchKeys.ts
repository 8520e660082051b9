import { CITIES, DISTRICTS, type CityCode, type DistrictCode } from '../common/locations';
import { foldText } from '../search/fold';
import type { VacancySummary } from './vacancy';

const locationKeysCache = new Map<string, string[]>();

export function getLocationKeys(city: CityCode, district: DistrictCode | null): string[] {
  const cacheKey = `${city}/${district}`;
  const cachedKeys = locationKeysCache.get(cacheKey);
  if (cachedKeys) return cachedKeys;
  const names = [CITIES[city].name, CITIES[city].centreName];
  if (district) names.push(DISTRICTS[district].name, DISTRICTS[district].abbreviation, 'дүүрэг');
  const keys = foldText(names.join(' '));
  locationKeysCache.set(cacheKey, keys);
  return keys;
}

/** The folded words by which a vacancy is found: its title, company and location. */
export function buildSearchKeys(vacancy: VacancySummary): string[] {
  return [
    ...foldText(vacancy.title),
    ...foldText(vacancy.company.name),
    ...getLocationKeys(vacancy.city, vacancy.district),
  ];
}
