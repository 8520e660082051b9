import type { Company } from '@garaa/domain/companies/company';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCompanyFacts } from '../../i18n/companyText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { CompanyLogo } from '../CompanyLogo';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { VerifiedMark } from '../VerifiedMark';

export function CompanyCard({ company }: { company: Company }): ReactElement {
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
          <AppText variant="footnote" color="secondary">
            {formatCompanyFacts(company)}
          </AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <AppText variant="small" color="secondary" numberOfLines={2}>
        {company.description}
      </AppText>
    </Card>
  );
}
