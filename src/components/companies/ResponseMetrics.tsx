import { summarizeResponses } from '@garaa/domain/companies/responseSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyQuery } from '../../queries/companies/companies';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { IconLabel } from '../IconLabel';
import { ProgressRing } from '../ProgressRing';
import { Row } from '../Row';

/** A card on how the company answers applications; nothing while it has too few of them. */
export function ResponseMetrics({ companyId }: { companyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const summary = summarizeResponses(useCompanyQuery(companyId).data?.responseMetrics ?? null);
  if (!summary) return null;

  const { openedPercent, openTime } = summary;
  const openedLabel = t('companies.metrics.opened', { percent: openedPercent });
  return (
    <Card>
      <Row gap="md">
        <ProgressRing size={60} progress={openedPercent / 100} accessibilityLabel={openedLabel}>
          <AppText variant="label" allowFontScaling={false}>{`${openedPercent}%`}</AppText>
        </ProgressRing>
        <Column flex gap="xs">
          <AppText variant="bodyStrong">{openedLabel}</AppText>
          {openTime && (
            <IconLabel
              icon="timer-outline"
              label={t(`companies.metrics.${openTime.unit}`, { count: openTime.count })}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
