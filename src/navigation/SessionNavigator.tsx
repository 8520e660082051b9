import type { ReactElement } from 'react';
import { ChatProvider } from '../context/ChatProvider';
import { CurrentUserContext } from '../context/CurrentUserContext';
import { useSessionUserQuery, useSignOutOnDeletion } from '../queries/auth/session';
import { ONBOARDING_ROUTES, SUSPENDED_ROUTES } from '../screens/auth/routes';
import { SessionStatusScreen } from '../screens/auth/SessionStatusScreen';
import { AppNavigator } from './AppNavigator';
import { SIGNED_IN_ROUTES } from './routes';

/** Chooses a signed-in user's screens from the state of their user document. */
export function SessionNavigator({ userId }: { userId: string }): ReactElement {
  const query = useSessionUserQuery(userId);
  const user = query.data;
  const isDeleted = useSignOutOnDeletion(user);

  if (user === null && !isDeleted) return <AppNavigator routes={ONBOARDING_ROUTES} />;
  if (!user) return <SessionStatusScreen query={query} />;
  return (
    <CurrentUserContext value={user}>
      {user.isSuspended ? (
        <AppNavigator routes={SUSPENDED_ROUTES} />
      ) : (
        <ChatProvider>
          <AppNavigator routes={SIGNED_IN_ROUTES} />
        </ChatProvider>
      )}
    </CurrentUserContext>
  );
}
