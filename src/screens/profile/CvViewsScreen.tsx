import { formatDate } from '@garaa/domain/common/dates';
import { countViewingCompanies } from '@garaa/domain/profile/cvView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyLogo } from '../../components/CompanyLogo';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useCvViewsQuery } from '../../queries/profile/cvViews';
import { CvViewsSummary } from './components/CvViewsSummary';
import { Footnote } from './components/Footnote';

export function CvViewsScreen({ navigation }: RouteProps<'CvViews'>): ReactElement {
  const { t } = useTranslation();
  const query = useCvViewsQuery();
  const openTab = useOpenTab();
  const views = query.data ?? [];
  return (
    <Screen title={t('profile.cv.views.title')}>
      <PaginatedList
        isGrouped
        query={query}
        items={views}
        keyExtractor={({ id }) => id}
        renderItem={({ companyId, company, viewedAt }) => (
          <ListRow
            leading={<CompanyLogo name={company.name} mediaKey={company.logoKey} />}
            title={company.name}
            subtitle={formatDate(viewedAt)}
            onPress={() => navigation.navigate('CompanyProfile', { companyId })}
          />
        )}
        header={
          views.length > 0 && (
            <CvViewsSummary
              companyCount={countViewingCompanies(views)}
              isPartial={query.hasNextPage}
            />
          )
        }
        footer={views.length > 0 && <Footnote text={t('profile.cv.views.notice')} />}
        empty={
          <EmptyState
            icon="eye-outline"
            title={t('profile.cv.views.emptyTitle')}
            message={t('profile.cv.views.emptyMessage')}
            action={{ label: t('profile.cv.views.emptyAction'), onPress: () => openTab('Jobs') }}
          />
        }
      />
    </Screen>
  );
}
