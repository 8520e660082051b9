import type { Coordinates } from '@garaa/domain/common/geo';
import type { Company } from '@garaa/domain/companies/company';
import type { RoleId } from './roles';

/** A fictional company, with its owner and the roles that it advertises. */
export interface Employer extends Pick<
  Company,
  'id' | 'name' | 'description' | 'sizeRange' | 'isVerified' | 'address'
> {
  location: Pick<Company, 'city' | 'district'> & Coordinates;
  owner: { id: string; displayName: string };
  roleIds: RoleId[];
}
