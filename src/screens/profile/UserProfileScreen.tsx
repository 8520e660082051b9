import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useRefetchOnFocus } from '../../queries/core/useRefetchOnFocus';
import { useBlocksQuery } from '../../queries/profile/blocks';
import { useVisibleUserQuery } from '../../queries/profile/people';
import { useRefreshProfile } from '../../queries/profile/useRefreshProfile';
import { BlockedProfile } from './components/BlockedProfile';
import { UserMenu } from './components/UserMenu';
import { VisibleProfile } from './components/VisibleProfile';
import { ProfileScreen } from './ProfileScreen';

function UnblockedProfile({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useVisibleUserQuery(userId);
  const refreshProfile = useRefreshProfile(userId);
  useRefetchOnFocus(refreshProfile);
  return (
    <QueryContent query={query}>
      {(user) => (
        <ScrollContent onRefresh={refreshProfile}>
          {user ? (
            <VisibleProfile user={user} />
          ) : (
            <EmptyState
              icon="lock-outline"
              title={t('profile.user.privateTitle')}
              message={t('profile.user.privateMessage')}
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}

export function UserProfileScreen({ route }: RouteProps<'UserProfile'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isSelf = useCurrentUser().id === userId;
  const blocksQuery = useBlocksQuery();
  const block = blocksQuery.data?.find(({ blockedId }) => blockedId === userId);
  if (isSelf) return <ProfileScreen />;

  return (
    <Screen
      title={t('profile.user.title')}
      actions={<UserMenu userId={userId} isBlocked={block !== undefined} />}
    >
      <QueryContent query={blocksQuery}>
        {() =>
          block ? (
            <BlockedProfile block={block} />
          ) : (
            <UnblockedProfile key={userId} userId={userId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
