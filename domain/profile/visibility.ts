import type { Visibility } from '../users/user';

export type Viewer = 'stranger' | 'connection' | 'appliedCompany';

/** Each level includes the ones before it. */
export type ProfileAccess = 'none' | 'summary' | 'cv' | 'contact';

// rules/50-profile.rules enforces the first two rows; `openApplication` serves the third.
const ACCESS_MATRIX: Record<Viewer, Record<Visibility, ProfileAccess>> = {
  stranger: { public: 'cv', connections: 'summary', private: 'none' },
  connection: { public: 'cv', connections: 'cv', private: 'none' },
  appliedCompany: { public: 'contact', connections: 'contact', private: 'contact' },
};

/** What `viewer` sees of a profile when neither side has blocked the other. */
export function getProfileAccess(visibility: Visibility, viewer: Viewer): ProfileAccess {
  return ACCESS_MATRIX[viewer][visibility];
}

export function canViewCv(visibility: Visibility, isConnected: boolean): boolean {
  return getProfileAccess(visibility, isConnected ? 'connection' : 'stranger') === 'cv';
}
