import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { useRefetchOnFocus } from '../../queries/core/useRefetchOnFocus';
import {
  useConnectionCountQuery,
  useConnectionRequestsQuery,
} from '../../queries/profile/connections';
import { CountBadge } from '../CountBadge';
import { ListRow } from '../ListRow';

/** Opens the connections, and shows their number and the unanswered requests. */
export function ConnectionsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count, refetch } = useConnectionCountQuery();
  useRefetchOnFocus(refetch);
  const requestCount = useConnectionRequestsQuery().data?.incoming.length ?? 0;
  const facts = [
    count === undefined ? null : t('profile.connections.count', { count }),
    requestCount > 0 ? t('profile.connections.requestCount', { count: requestCount }) : null,
  ];
  return (
    <ListRow
      icon="account-multiple-outline"
      title={t('profile.connections.title')}
      subtitle={joinFacts(...facts)}
      trailing={requestCount > 0 ? <CountBadge count={requestCount} /> : undefined}
      onPress={() =>
        navigation.navigate('Connections', { tab: requestCount > 0 ? 'requests' : 'connected' })
      }
    />
  );
}
