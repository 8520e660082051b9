import type { Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';

export function ApplicantTags({ application }: { application: Application }): ReactElement | null {
  const { t } = useTranslation();
  const { fitsSchedule, hasCoverNote, attemptNumber } = application;
  if (fitsSchedule === null && !hasCoverNote && attemptNumber === 1) return null;
  return (
    <Row wrap gap="xs">
      {fitsSchedule && (
        <Tag tone="green" icon="calendar-check-outline" label={t('applications.schedule.fits')} />
      )}
      {fitsSchedule === false && (
        <Tag icon="calendar-remove-outline" label={t('applications.schedule.conflicts')} />
      )}
      {hasCoverNote && <Tag label={t('applications.applicants.hasCoverNote')} />}
      {attemptNumber > 1 && <Tag label={t('applications.applicants.attempt', { attemptNumber })} />}
    </Row>
  );
}
