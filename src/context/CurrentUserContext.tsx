import type { User } from '@garaa/domain/users/user';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

/** The signed-in user's live document. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a user who has completed onboarding');
  return user;
}

export function useIsEditor(): boolean {
  return useCurrentUser().role === 'editor';
}
