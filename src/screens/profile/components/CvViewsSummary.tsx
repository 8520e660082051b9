import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { GradientCard } from '../../../components/GradientCard';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';

interface CvViewsSummaryProps {
  companyCount: number;
  /** Older views are not loaded, so `companyCount` is a lower bound. */
  isPartial: boolean;
}

export function CvViewsSummary({ companyCount, isPartial }: CvViewsSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard>
      <Row gap="lg">
        <IconTile icon="eye-outline" tone="onGradient" size={56} />
        <Column flex gap="none">
          <AppText variant="display" color="onPrimary">
            {t(`profile.cv.views.${isPartial ? 'minCompanyCount' : 'companyCount'}`, {
              count: companyCount,
            })}
          </AppText>
          <AppText color="onPrimary">{t('profile.cv.views.countCaption')}</AppText>
        </Column>
      </Row>
    </GradientCard>
  );
}
