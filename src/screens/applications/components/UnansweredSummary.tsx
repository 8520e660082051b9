import { sumCounts, type ApplicantCounts } from '@garaa/domain/applications/applicantCounts';
import { ACTIVE_STAGES } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageTag } from '../../../components/applications/StageTag';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';

/** How many of a vacancy's applicants still wait for an answer, by stage. */
export function UnansweredSummary({ counts }: { counts: ApplicantCounts }): ReactElement {
  const { t } = useTranslation();
  const count = sumCounts(counts, ACTIVE_STAGES);
  if (count === 0) {
    return (
      <EmptyState
        icon="briefcase-check-outline"
        tone="green"
        title={t('applications.close.noneUnanswered')}
        message={t('applications.close.explanation')}
      />
    );
  }
  return (
    <Card gap="md">
      <Column gap="xxs">
        <AppText variant="heading">{t('applications.close.unanswered', { count })}</AppText>
        <AppText variant="footnote" color="secondary">
          {t('applications.close.explanation')}
        </AppText>
      </Column>
      <Row wrap gap="xs">
        {ACTIVE_STAGES.filter((stage) => counts[stage] > 0).map((stage) => (
          <StageTag key={stage} stage={stage} count={counts[stage]} isForEmployer />
        ))}
      </Row>
    </Card>
  );
}
