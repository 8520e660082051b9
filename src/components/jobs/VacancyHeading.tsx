import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSalary } from '../../i18n/vacancyText';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { VerifiedMark } from '../VerifiedMark';
import { VacancyTypeTag } from './VacancyTypeTag';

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
      <Row wrap>
        <Tag tone="green" icon="cash" label={formatSalary(vacancy)} />
        <VacancyTypeTag type={vacancy.type} />
      </Row>
    </Column>
  );
}
