import { formatDate } from '@garaa/domain/common/dates';
import { isVacancyOpen, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageTag } from '../../../components/applications/StageTag';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useNowMs } from '../../../components/useNowMs';
import { useLatestApplication } from '../../../queries/applications/ownApplications';

/** Says when the vacancy takes no applications, and where the user's own application stands. */
export function VacancyStatus({ vacancy }: { vacancy: VacancySummary }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { data: application } = useLatestApplication(vacancy.id);
  return (
    <>
      {!isVacancyOpen(vacancy, nowMs) && (
        <Banner
          tone="amber"
          icon="lock-outline"
          message={t(vacancy.status === 'closed' ? 'jobs.detail.closed' : 'jobs.detail.expired')}
        />
      )}
      {application && (
        <ListGroup>
          <ListRow
            title={t('jobs.detail.applied')}
            subtitle={formatDate(application.createdAt)}
            icon="file-check-outline"
            trailing={<StageTag stage={application.stage} />}
          />
        </ListGroup>
      )}
    </>
  );
}
