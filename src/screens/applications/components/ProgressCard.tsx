import type { Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ApplicationTimeline } from './ApplicationTimeline';

export function ProgressCard({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('applications.detail.history')} gap="md">
      <ApplicationTimeline application={application} />
    </Card>
  );
}
