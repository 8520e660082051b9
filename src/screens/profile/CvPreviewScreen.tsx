import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { CvSections } from '../../components/profile/CvSections';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { getUserSubtitle } from '../../i18n/profileText';
import type { RouteProps } from '../../navigation/types';
import { useCvEntriesQuery } from '../../queries/profile/cv';
import { OwnContactDetails } from './components/OwnContactDetails';
import { ProfileIdentity } from './components/ProfileIdentity';
import { useCvExport } from './useCvExport';

export function CvPreviewScreen({ navigation }: RouteProps<'CvPreview'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useCvEntriesQuery(user.id);
  const { exportCv, isExporting } = useCvExport();

  const exportButton = exportCv && (
    <Button
      flex
      icon="tray-arrow-down"
      label={t('profile.cv.preview.exportPdf')}
      isLoading={isExporting}
      onPress={exportCv}
    />
  );
  const emptyState = (
    <EmptyState
      icon="file-account-outline"
      title={t('profile.cv.preview.emptyTitle')}
      message={t('profile.cv.preview.emptyMessage')}
      action={{
        label: t('profile.cv.preview.emptyAction'),
        onPress: () => navigation.navigate('CvEntryForm', { section: 'education' }),
      }}
    />
  );

  return (
    <Screen title={t('profile.cv.preview.title')} footer={exportButton}>
      <QueryContent query={query}>
        {(entries) => (
          <ScrollContent onRefresh={query.refetch}>
            {entries.length === 0 ? (
              emptyState
            ) : (
              <>
                <Banner icon="eye-outline" message={t('profile.cv.preview.notice')} />
                <Card gap="md">
                  <ProfileIdentity person={user} subtitle={getUserSubtitle(user)} />
                  <Divider />
                  <OwnContactDetails />
                </Card>
                <CvSections entries={entries} />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
