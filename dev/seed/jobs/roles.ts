import { FOOD_ROLES } from './foodRoles';
import { OFFICE_ROLES } from './officeRoles';
import { RETAIL_ROLES } from './retailRoles';
import { SPECIALIST_ROLES } from './specialistRoles';

export const ROLES = { ...FOOD_ROLES, ...RETAIL_ROLES, ...OFFICE_ROLES, ...SPECIALIST_ROLES };

export type RoleId = keyof typeof ROLES;
