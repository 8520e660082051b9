import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';

interface StepProgressProps {
  /** From 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column flex>
        <ProgressBar
          progress={stepNumber / stepCount}
          accessibilityLabel={t('learning.lesson.progressLabel')}
        />
      </Column>
      <AppText variant="caption" weight="medium" color="secondary">
        {stepNumber} / {stepCount}
      </AppText>
    </Row>
  );
}
