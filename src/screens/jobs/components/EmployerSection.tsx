import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResponseMetrics } from '../../../components/companies/ResponseMetrics';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useCompanyOpenVacanciesQuery } from '../../../queries/jobs/vacancyIndex';

interface EmployerSectionProps {
  vacancy: VacancySummary;
  onPress: () => void;
}

export function EmployerSection({
  vacancy: { companyId, company },
  onPress,
}: EmployerSectionProps): ReactElement {
  const { t } = useTranslation();
  const count = useCompanyOpenVacanciesQuery(companyId).data?.length;
  return (
    <Section title={t('jobs.detail.company')}>
      <ListGroup>
        <ListRow
          leading={<CompanyLogo name={company.name} mediaKey={company.logoKey} />}
          title={company.name}
          subtitle={count ? t('jobs.detail.openVacancyCount', { count }) : undefined}
          onPress={onPress}
        />
      </ListGroup>
      <ResponseMetrics companyId={companyId} />
    </Section>
  );
}
