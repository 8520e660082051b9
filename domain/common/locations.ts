// Names and codes: National Statistics Office of Mongolia. Points: Wikidata (CC0), except
// Улаангом (countries-states-cities-database, ODbL). District points are approximate.
import { z } from 'zod';
import type { Coordinates } from './geo';

export const CAPITAL_CODE = 'MN11';

export const cityCodeSchema = z.enum([
  'MN11',
  'MN45',
  'MN61',
  'MN65',
  'MN83',
  'MN64',
  'MN63',
  'MN82',
  'MN42',
  'MN44',
  'MN21',
  'MN48',
  'MN81',
  'MN62',
  'MN46',
  'MN43',
  'MN22',
  'MN41',
  'MN85',
  'MN84',
  'MN23',
  'MN67',
]);
export type CityCode = z.infer<typeof cityCodeSchema>;

export const districtCodeSchema = z.enum([
  'MN1119',
  'MN1110',
  'MN1122',
  'MN1107',
  'MN1125',
  'MN1116',
  'MN1113',
  'MN1101',
  'MN1104',
]);
export type DistrictCode = z.infer<typeof districtCodeSchema>;

/** The capital or an aimag, positioned at its centre town. */
export interface City extends Coordinates {
  name: string;
  centreName: string;
}

/** A district of the capital. */
export interface District extends Coordinates {
  name: string;
  abbreviation: string;
}

export const CITIES: Record<CityCode, City> = {
  MN11: { name: 'Улаанбаатар', centreName: 'Улаанбаатар', lat: 47.9187, lng: 106.9176 },
  MN45: { name: 'Дархан-Уул', centreName: 'Дархан', lat: 49.4867, lng: 105.9228 },
  MN61: { name: 'Орхон', centreName: 'Эрдэнэт', lat: 49.0278, lng: 104.0444 },
  MN65: { name: 'Архангай', centreName: 'Цэцэрлэг', lat: 47.4769, lng: 101.4503 },
  MN83: { name: 'Баян-Өлгий', centreName: 'Өлгий', lat: 48.9656, lng: 89.9632 },
  MN64: { name: 'Баянхонгор', centreName: 'Баянхонгор', lat: 46.1917, lng: 100.7178 },
  MN63: { name: 'Булган', centreName: 'Булган', lat: 48.8125, lng: 103.5347 },
  MN82: { name: 'Говь-Алтай', centreName: 'Алтай', lat: 46.3728, lng: 96.2572 },
  MN42: { name: 'Говьсүмбэр', centreName: 'Чойр', lat: 46.3592, lng: 108.3651 },
  MN44: { name: 'Дорноговь', centreName: 'Сайншанд', lat: 44.8917, lng: 110.1367 },
  MN21: { name: 'Дорнод', centreName: 'Чойбалсан', lat: 48.0706, lng: 114.5228 },
  MN48: { name: 'Дундговь', centreName: 'Мандалговь', lat: 45.7667, lng: 106.2708 },
  MN81: { name: 'Завхан', centreName: 'Улиастай', lat: 47.7428, lng: 96.8433 },
  MN62: { name: 'Өвөрхангай', centreName: 'Арвайхээр', lat: 46.2689, lng: 102.7575 },
  MN46: { name: 'Өмнөговь', centreName: 'Даланзадгад', lat: 43.57, lng: 104.4258 },
  MN43: { name: 'Сэлэнгэ', centreName: 'Сүхбаатар', lat: 50.2364, lng: 106.2064 },
  MN22: { name: 'Сүхбаатар', centreName: 'Баруун-Урт', lat: 46.6806, lng: 113.2792 },
  MN41: { name: 'Төв', centreName: 'Зуунмод', lat: 47.7069, lng: 106.9528 },
  MN85: { name: 'Увс', centreName: 'Улаангом', lat: 49.9811, lng: 92.0667 },
  MN84: { name: 'Ховд', centreName: 'Ховд', lat: 48.0067, lng: 91.6464 },
  MN23: { name: 'Хэнтий', centreName: 'Чингис', lat: 47.3239, lng: 110.6617 },
  MN67: { name: 'Хөвсгөл', centreName: 'Мөрөн', lat: 49.6375, lng: 100.1614 },
};

export const DISTRICTS: Record<DistrictCode, District> = {
  MN1119: { name: 'Сүхбаатар', abbreviation: 'СБД', lat: 47.9336, lng: 106.9216 },
  MN1110: { name: 'Баянзүрх', abbreviation: 'БЗД', lat: 47.9208, lng: 106.9707 },
  MN1122: { name: 'Хан-Уул', abbreviation: 'ХУД', lat: 47.8731, lng: 106.8341 },
  MN1107: { name: 'Баянгол', abbreviation: 'БГД', lat: 47.9203, lng: 106.877 },
  MN1125: { name: 'Чингэлтэй', abbreviation: 'ЧД', lat: 47.95, lng: 106.9011 },
  MN1116: { name: 'Сонгинохайрхан', abbreviation: 'СХД', lat: 47.9308, lng: 106.8196 },
  MN1113: { name: 'Налайх', abbreviation: 'НД', lat: 47.7786, lng: 107.3109 },
  MN1101: { name: 'Багануур', abbreviation: 'БНД', lat: 47.8036, lng: 108.3824 },
  MN1104: { name: 'Багахангай', abbreviation: 'БХД', lat: 47.3751, lng: 107.4566 },
};

/** The most specific name of a location: its district in the capital, otherwise its city. */
export function getLocationName(city: CityCode, district: DistrictCode | null): string {
  return district ? DISTRICTS[district].name : CITIES[city].name;
}
