import { ACCESS_DAYS_AFTER_ANSWER, type Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressCard } from './ProgressCard';

interface AccessEndedProps {
  application: Application;
  reason: 'withdrawn' | 'expired' | 'denied';
}

/** What remains of an application when its company may no longer see the applicant. */
export function AccessEnded({ application, reason }: AccessEndedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <EmptyState
          isCompact
          icon="lock-outline"
          tone="neutral"
          title={t(`applications.detail.access.${reason}.title`)}
          message={t(`applications.detail.access.${reason}.message`, {
            dayCount: ACCESS_DAYS_AFTER_ANSWER,
          })}
        />
      </Card>
      <ProgressCard application={application} />
    </>
  );
}
