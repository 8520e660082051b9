import { buildNameSearchKeys } from '@garaa/domain/search/nameKeys';
import type { User } from '@garaa/domain/users/user';

/** The stored form of an active student, for `writeDocuments`. */
export function buildUserDocument(overrides: Partial<Omit<User, 'id' | 'createdAt'>> = {}) {
  const { displayName = 'Бат Болд' } = overrides;
  return {
    role: 'student',
    displayName,
    nameKeys: buildNameSearchKeys(displayName),
    headline: null,
    city: 'MN11',
    avatarKey: null,
    visibility: 'connections',
    companyId: null,
    isSuspended: false,
    createdAt: new Date('2026-01-01T00:00:00Z'),
    ...overrides,
  };
}
