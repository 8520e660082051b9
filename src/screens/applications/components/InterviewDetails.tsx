import type { Interview } from '@garaa/domain/applications/application';
import { formatDateTime } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';

export function InterviewDetails({ interview }: { interview: Interview }): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon="calendar-clock-outline" isRound />
      <Column flex gap="xxs">
        <AppText variant="bodyStrong">{formatDateTime(interview.startsAt)}</AppText>
        <AppText variant="footnote" color="secondary" selectable>
          {interview.address}
        </AppText>
      </Column>
    </Row>
  );
}
