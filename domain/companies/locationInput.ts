import { z } from 'zod';
import { createLineSchema } from '../common/fields';
import { coordinatesSchema, type Coordinates } from '../common/geo';
import { CAPITAL_CODE, cityCodeSchema, districtCodeSchema } from '../common/locations';
import { getCoordinates, MAX_ADDRESS_LENGTH } from '../jobs/vacancy';
import type { Company } from './company';

/** The location fields that a company and a vacancy store. */
export type StoredLocation = Pick<Company, 'city' | 'district' | 'address' | 'lat' | 'lng'>;

/** Tests the country's bounding box, not its border. */
function isInMongolia({ lat, lng }: Coordinates): boolean {
  return lat >= 41.5 && lat <= 52.2 && lng >= 87.7 && lng <= 120;
}

export const locationInputSchema = z
  .object({
    city: cityCodeSchema,
    district: districtCodeSchema.nullable(),
    address: createLineSchema(1, MAX_ADDRESS_LENGTH),
    pin: coordinatesSchema.refine(isInMongolia, 'pin_outside_country').nullable(),
  })
  .refine(({ city, district }) => city !== CAPITAL_CODE || district !== null, {
    path: ['district'],
    error: 'district_required',
  });
export type LocationInput = z.infer<typeof locationInputSchema>;

export function toStoredLocation({ city, district, address, pin }: LocationInput): StoredLocation {
  return {
    city,
    district: city === CAPITAL_CODE ? district : null,
    address,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
}

export function toLocationInput(location: StoredLocation): LocationInput {
  const { city, district, address } = location;
  return { city, district, address, pin: getCoordinates(location) };
}
