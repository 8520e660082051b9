import type { Coordinates } from '@garaa/domain/common/geo';
import { CITIES, DISTRICTS } from '@garaa/domain/common/locations';
import { getCoordinates, type Vacancy } from '@garaa/domain/jobs/vacancy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { PinMap } from '../companies/PinMap';
import { Deferred } from '../Deferred';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { VacancyFacts } from './VacancyFacts';
import { VacancyHeading } from './VacancyHeading';

interface VacancyDetailsProps {
  vacancy: Vacancy;
  /** Adds the distance from this point. */
  origin?: Coordinates | null;
  onCompanyPress?: () => void;
  /** Above the facts: whether the vacancy is open, and the viewer's application. */
  status?: ReactNode;
  /** Under the facts: what they mean for the viewer. */
  notice?: ReactNode;
  /** Under the address. */
  workplaceAction?: ReactNode;
}

export function VacancyDetails({
  vacancy,
  origin,
  onCompanyPress,
  status,
  notice,
  workplaceAction,
}: VacancyDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <VacancyHeading vacancy={vacancy} onCompanyPress={onCompanyPress} />
      {status}
      <VacancyFacts vacancy={vacancy} origin={origin} />
      {notice}
      <Card title={t('jobs.detail.description')}>
        <AppText selectable color="secondary">
          {vacancy.description}
        </AppText>
      </Card>
      {vacancy.requirements.length > 0 && (
        <Card title={t('jobs.detail.requirements')}>
          {vacancy.requirements.map((requirement, index) => (
            <Row key={index} align="flex-start">
              <Icon name="check" color="primary" />
              <AppText flex color="secondary">
                {requirement}
              </AppText>
            </Row>
          ))}
        </Card>
      )}
      <Deferred>
        <WorkplaceCard vacancy={vacancy} action={workplaceAction} />
      </Deferred>
    </Column>
  );
}

function WorkplaceCard({ vacancy, action }: { vacancy: Vacancy; action: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { address, city, district, contactName } = vacancy;
  const area = joinFacts(CITIES[city].name, district && DISTRICTS[district].name);
  return (
    <Card title={t('jobs.detail.workplace')}>
      <PinMap pin={getCoordinates(vacancy)} accessibilityLabel={t('jobs.detail.map')} />
      <Column gap="none">
        <ListRow icon="map-marker-outline" title={area} subtitle={address} numberOfLines={8} />
        {!!contactName && (
          <ListRow icon="account-outline" title={contactName} subtitle={t('jobs.detail.contact')} />
        )}
      </Column>
      {action}
    </Card>
  );
}
