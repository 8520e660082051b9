import type { Tally } from '@garaa/domain/exams/estimates';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';

export function TallyBar({ label, tally }: { label: string; tally: Tally }): ReactElement {
  const { correctCount, questionCount } = tally;
  return (
    <Column>
      <Row>
        <AppText variant="small" flex>
          {label}
        </AppText>
        <AppText variant="label" weight="semiBold">{`${correctCount} / ${questionCount}`}</AppText>
      </Row>
      <ProgressBar
        progress={questionCount && correctCount / questionCount}
        accessibilityLabel={label}
      />
    </Column>
  );
}
