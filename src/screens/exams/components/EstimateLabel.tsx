import { formatEstimate, type Estimate } from '@garaa/domain/exams/estimates';
import type { Exam } from '@garaa/domain/exams/practiceTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';

export function EstimateLabel({
  exam,
  estimate,
}: {
  exam: Exam;
  estimate: Estimate;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none" align="flex-end">
      <AppText variant="subheading" color="primary">
        {formatEstimate(exam, estimate)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('exams.result.estimateShort')}
      </AppText>
    </Column>
  );
}
