import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { QueryContent } from '../../components/QueryContent';
import { RowSkeleton } from '../../components/RowSkeleton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { LabeledAction } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useConnectionRequestsQuery, useConnectionsQuery } from '../../queries/profile/connections';
import { ConnectedPersonRow } from './components/ConnectedPersonRow';
import { ConnectionRequests } from './components/ConnectionRequests';

function ConnectedPeople({ emptyAction }: { emptyAction: LabeledAction }): ReactElement {
  const { t } = useTranslation();
  const query = useConnectionsQuery();
  return (
    <PaginatedList
      isGrouped
      query={query}
      items={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={(person) => <ConnectedPersonRow key={person.id} person={person} />}
      empty={
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t('profile.connections.emptyTitle')}
          message={t('profile.connections.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}

function PendingRequests({ emptyAction }: { emptyAction: LabeledAction }): ReactElement {
  const { t } = useTranslation();
  const query = useConnectionRequestsQuery();
  return (
    <QueryContent query={query} skeleton={<RowSkeleton count={3} />}>
      {({ incoming, outgoing }) => (
        <ScrollContent>
          <ConnectionRequests direction="incoming" requests={incoming} />
          <ConnectionRequests direction="outgoing" requests={outgoing} />
          {incoming.length + outgoing.length === 0 && (
            <EmptyState
              icon="account-clock-outline"
              title={t('profile.connections.noRequestsTitle')}
              message={t('profile.connections.noRequestsMessage')}
              action={emptyAction}
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}

export function ConnectionsScreen({ navigation, route }: RouteProps<'Connections'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const requestCount = useConnectionRequestsQuery().data?.incoming.length ?? 0;
  const tab = route.params?.tab === 'requests' ? 'requests' : 'connected';
  const requestsLabel = t('profile.connections.requests');
  const searchAction = {
    label: t('profile.connections.emptyAction'),
    onPress: () => openTab('Network', { section: 'people' }),
  };

  const tabs = (
    <SegmentedControl
      options={[
        { value: 'connected', label: t('profile.connections.connected') },
        {
          value: 'requests',
          label: requestCount > 0 ? `${requestsLabel} · ${requestCount}` : requestsLabel,
        },
      ]}
      value={tab}
      onChange={(value) => navigation.setParams({ tab: value })}
    />
  );

  return (
    <Screen title={t('profile.connections.title')} toolbar={tabs}>
      {tab === 'requests' ? (
        <PendingRequests emptyAction={searchAction} />
      ) : (
        <ConnectedPeople emptyAction={searchAction} />
      )}
    </Screen>
  );
}
