import { formatDate } from '@garaa/domain/common/dates';
import type { Company } from '@garaa/domain/companies/company';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ResponseMetrics } from '../../../components/companies/ResponseMetrics';
import { IconLabel } from '../../../components/IconLabel';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { VerificationSwitch } from './VerificationSwitch';

export function CompanyOverview({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <>
      {company.memberCount === 0 && (
        <Banner tone="amber" message={t('companies.profile.inactive')} />
      )}
      {role === 'editor' && <VerificationSwitch company={company} />}
      <Card title={t('companies.profile.about')}>
        <AppText selectable color="secondary">
          {company.description}
        </AppText>
        <IconLabel
          icon="calendar-check-outline"
          label={t('companies.profile.joined', { date: formatDate(company.createdAt) })}
        />
      </Card>
      <ResponseMetrics companyId={company.id} />
    </>
  );
}
