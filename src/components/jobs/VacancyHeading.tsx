import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { VerifiedMark } from '../VerifiedMark';
import { VacancyTags } from './VacancyTags';

interface VacancyHeadingProps {
  vacancy: VacancySummary;
  onCompanyPress?: () => void;
}

export function VacancyHeading({ vacancy, onCompanyPress }: VacancyHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { name, isVerified } = vacancy.company;
  const companyRow = (
    <Row gap="xs">
      <AppText variant="bodyStrong" color="primary">
        {name}
      </AppText>
      {isVerified && <VerifiedMark />}
    </Row>
  );
  return (
    <Column gap="md">
      <Column gap="xxs">
        <AppText role="heading" variant="title">
          {vacancy.title}
        </AppText>
        {onCompanyPress ? (
          <Touchable
            role="link"
            accessibilityLabel={t('jobs.detail.openCompany', { name })}
            hitSlop={12}
            onPress={() => onCompanyPress()}
          >
            {companyRow}
          </Touchable>
        ) : (
          companyRow
        )}
      </Column>
      <VacancyTags vacancy={vacancy} />
    </Column>
  );
}
