import type { Stage } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STAGE_STYLES } from '../../../components/applications/stageStyles';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';

export interface StageTotal {
  stage: Stage;
  count: number;
}

export function StageTotals({ totals }: { totals: StageTotal[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-start" justify="space-around" gap="xs">
      {totals.map(({ stage, count }) => {
        const label = t(`applications.stages.${stage}`);
        return (
          <Column
            key={stage}
            accessible
            aria-label={`${label}: ${count}`}
            align="center"
            gap="xs"
            style={{ flexShrink: 1, minWidth: 56 }}
          >
            <IconTile text={String(count)} tone={STAGE_STYLES[stage].tone} size={44} isRound />
            <AppText variant="caption" color="secondary" align="center">
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}
