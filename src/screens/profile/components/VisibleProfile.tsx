import { canViewCv } from '@garaa/domain/profile/visibility';
import type { User } from '@garaa/domain/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DetailSkeleton } from '../../../components/DetailSkeleton';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { useConnectionStateQuery } from '../../../queries/profile/connections';
import { SharedCv } from './SharedCv';
import { UserCard } from './UserCard';
import { UserCompanyRow } from './UserCompanyRow';

/** The connection is live, so the CV appears when it is accepted and leaves when it ends. */
export function VisibleProfile({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const query = useConnectionStateQuery(user.id);
  return (
    <QueryContent isInline query={query} skeleton={<DetailSkeleton />}>
      {(connectionState) => (
        <>
          <UserCard user={user} connectionState={connectionState} />
          {user.companyId !== null && <UserCompanyRow companyId={user.companyId} />}
          {canViewCv(user.visibility, connectionState === 'connected') ? (
            <SharedCv owner={user} />
          ) : (
            <Card>
              <EmptyState
                isCompact
                icon="lock-outline"
                title={t('profile.visibility.cvLocked')}
                message={t('profile.user.restrictedMessage')}
              />
            </Card>
          )}
        </>
      )}
    </QueryContent>
  );
}
