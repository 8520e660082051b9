import type { ReactElement } from 'react';
import { AccountProvider } from '../context/AccountProvider';
import { useAuthUserId } from '../queries/auth/session';
import { SIGNED_OUT_ROUTES } from '../screens/auth/routes';
import { AppNavigator } from './AppNavigator';
import { SessionNavigator } from './SessionNavigator';

export function RootNavigator(): ReactElement | null {
  const userId = useAuthUserId();
  if (userId === undefined) return null;
  return (
    <AccountProvider key={userId} userId={userId}>
      {userId === null ? (
        <AppNavigator routes={SIGNED_OUT_ROUTES} />
      ) : (
        <SessionNavigator userId={userId} />
      )}
    </AccountProvider>
  );
}
