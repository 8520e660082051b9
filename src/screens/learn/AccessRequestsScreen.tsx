import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccessRequestsQuery } from '../../queries/learning/access';
import { AccessRequestCard } from './editor/AccessRequestCard';

const STATUSES = ['pending', 'granted'] as const;

export function AccessRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorOnly title={t('learning.editor.requests.title')}>
      <RequestQueue />
    </EditorOnly>
  );
}

function RequestQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const query = useAccessRequestsQuery(status);
  const options = STATUSES.map((value) => ({
    value,
    label: t(`learning.editor.requests.statuses.${value}`),
  }));
  return (
    <Screen
      title={t('learning.editor.requests.title')}
      toolbar={<SegmentedControl options={options} value={status} onChange={setStatus} />}
    >
      <PaginatedList
        key={status}
        isGrouped={status === 'granted'}
        query={query}
        items={query.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={(request) => <AccessRequestCard key={request.id} request={request} />}
        empty={
          <EmptyState
            icon="account-key-outline"
            title={t(`learning.editor.requests.empty.${status}.title`)}
            message={t(`learning.editor.requests.empty.${status}.message`)}
            action={{
              label: t('learning.editor.requests.openCourses'),
              onPress: () => navigation.navigate('Courses'),
            }}
          />
        }
      />
    </Screen>
  );
}
