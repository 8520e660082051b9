import type { Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { STAGE_STYLES } from '../../../components/applications/stageStyles';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/metrics';

const STAGES = ['submitted', 'viewed', 'interview', 'offered'] as const;
const MIN_FOUR_COLUMN_WIDTH = 320;

/** How many applications were sent in all, and how many are now at each later stage. */
export function StageTotals({ applications }: { applications: Application[] }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '50%' : '25%';
  return (
    <Card isPadded={false}>
      <Row
        wrap
        gap="none"
        align="flex-start"
        paddingX="xs"
        paddingY="md"
        style={{ rowGap: spacing.md }}
      >
        {STAGES.map((stage) => {
          const label = t(`applications.stages.${stage}`);
          const count = applications.filter(
            (application) => stage === 'submitted' || application.stage === stage,
          ).length;
          return (
            <Column
              key={stage}
              accessible
              aria-label={`${label}: ${count}`}
              align="center"
              gap="xs"
              style={{ width: columnWidth }}
            >
              <IconTile text={String(count)} tone={STAGE_STYLES[stage].tone} size={44} isRound />
              <AppText variant="caption" color="secondary" align="center">
                {label}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
