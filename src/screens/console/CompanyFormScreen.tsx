import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ForbiddenScreen } from '../../components/ForbiddenScreen';
import { FormLoader } from '../../components/form/FormLoader';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useCompanyQuery } from '../../queries/companies/companies';
import { CompanyForm } from './components/CompanyForm';

function EditCompany({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('companies.form.editTitle')} query={useCompanyQuery(companyId)}>
      {(company) => <CompanyForm company={company} />}
    </FormLoader>
  );
}

export function CompanyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // Saving a new company sets `user.companyId`, which must not swap the form that is submitting.
  const [companyId] = useState(user.companyId);
  if (user.role !== 'employer') return <ForbiddenScreen title={t('companies.form.createTitle')} />;
  return companyId ? <EditCompany companyId={companyId} /> : <CompanyForm company={null} />;
}
