import { CITIES, DISTRICTS } from '@garaa/domain/common/locations';
import type { Company } from '@garaa/domain/companies/company';
import { getCoordinates } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { PinMap } from '../../../components/companies/PinMap';
import { ListRow } from '../../../components/ListRow';
import { joinFacts } from '../../../i18n/joinFacts';

export function CompanyLocation({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { city, district, address } = company;
  return (
    <Card title={t('companies.profile.location')}>
      <PinMap pin={getCoordinates(company)} accessibilityLabel={t('companies.profile.map')} />
      <ListRow
        icon="map-marker-outline"
        title={joinFacts(CITIES[city].name, district && DISTRICTS[district].name)}
        subtitle={address}
        numberOfLines={8}
      />
    </Card>
  );
}
