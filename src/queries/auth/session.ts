import { withTimeout } from '@garaa/domain/common/async';
import type { User } from '@garaa/domain/users/user';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshRoleClaim, signOutUser, watchUserId } from '../../api/auth/auth';
import { watchUser } from '../../api/users/users';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../core/useIsOnline';
import { useLiveQuery } from '../core/useLiveQuery';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Undefined until the stored session has been read, and null when signed out. */
export function useAuthUserId(): string | null | undefined {
  const { firebase } = useServices();
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => watchUserId(firebase, setUserId), [firebase]);
  return userId;
}

/** The signed-in user's document; its data is null until onboarding. */
export function useSessionUserQuery(userId: string): UseQueryResult<User | null> {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const query = useLiveQuery({
    queryKey: ['sessionUser'],
    createWatch: () => watchUser(firebase, userId),
  });
  const role = query.data?.role;
  useEffect(() => {
    // A failed refresh is repeated at the next reconnection.
    if (role && isOnline) refreshRoleClaim(firebase, role).catch(() => undefined);
  }, [firebase, isOnline, role]);
  return query;
}

/**
 * Signs out once the user document is deleted, from this phone or another, and returns whether it
 * was. The ID token would otherwise keep the session and its stored data for up to an hour.
 */
export function useSignOutOnDeletion(user: User | null | undefined): boolean {
  const { firebase } = useServices();
  const [hasExisted, setHasExisted] = useState(false);
  if (user && !hasExisted) setHasExisted(true);
  const isDeleted = hasExisted && user === null;
  useEffect(() => {
    if (isDeleted) void signOutUser(firebase);
  }, [firebase, isDeleted]);
  return isDeleted;
}

/** Signs out, also offline: the push token is then forgotten without telling the server. */
export function useSignOut(): () => Promise<void> {
  const { firebase, pushService } = useServices();
  return async () => {
    await withTimeout(pushService.unregister(), UNREGISTER_TIMEOUT_MS).catch(() => undefined);
    await signOutUser(firebase);
  };
}
