import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useReportsQuery } from '../../queries/moderation/reports';
import { ReportCard } from './components/ReportCard';
import { SuspensionList } from './components/SuspensionList';

const SECTIONS = ['reports', 'suspensions'] as const;

function ReportList(): ReactElement {
  const { t } = useTranslation();
  const query = useReportsQuery();
  return (
    <PaginatedList
      query={query}
      items={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      empty={
        <EmptyState
          icon="shield-check-outline"
          tone="green"
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
          action={{ label: t('network.refresh'), onPress: query.refetch }}
        />
      }
    />
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  const options = SECTIONS.map((value) => ({
    value,
    label: t(`moderation.queue.sections.${value}`),
  }));
  return (
    <EditorOnly title={t('moderation.queue.title')}>
      <Screen
        title={t('moderation.queue.title')}
        toolbar={<SegmentedControl options={options} value={section} onChange={setSection} />}
      >
        {section === 'reports' ? <ReportList /> : <SuspensionList />}
      </Screen>
    </EditorOnly>
  );
}
