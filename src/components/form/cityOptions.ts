import { CITIES, cityCodeSchema, type CityCode } from '@garaa/domain/common/locations';
import type { SelectOption } from '../SegmentedControl';

export const CITY_OPTIONS: SelectOption<CityCode>[] = cityCodeSchema.options.map((code) => ({
  value: code,
  label: CITIES[code].name,
}));
