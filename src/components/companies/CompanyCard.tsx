import { getLocationName } from '@garaa/domain/common/locations';
import type { Company } from '@garaa/domain/companies/company';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { CompanyLogo } from '../CompanyLogo';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';
import { VerifiedMark } from '../VerifiedMark';

export function CompanyCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      accessibilityLabel={company.name}
      onPress={() => navigation.navigate('CompanyProfile', { companyId: company.id })}
    >
      <Row gap="md">
        <CompanyLogo name={company.name} mediaKey={company.logoKey} size={48} />
        <Column flex gap="xxs">
          <Row gap="xs">
            <AppText variant="subheading" numberOfLines={2}>
              {company.name}
            </AppText>
            {company.isVerified && <VerifiedMark />}
          </Row>
          <Row wrap>
            <IconLabel
              icon="map-marker-outline"
              label={getLocationName(company.city, company.district)}
            />
            <IconLabel
              icon="account-group-outline"
              label={t('companies.employeeCount', { range: company.sizeRange })}
            />
          </Row>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <AppText variant="small" color="secondary" numberOfLines={2}>
        {company.description}
      </AppText>
    </Card>
  );
}
