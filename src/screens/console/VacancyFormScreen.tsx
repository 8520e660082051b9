import type { Company } from '@garaa/domain/companies/company';
import {
  createBlankValues,
  toDuplicateValues,
  toEditValues,
} from '@garaa/domain/companies/vacancyForm';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ForbiddenScreen } from '../../components/ForbiddenScreen';
import { FormLoader } from '../../components/form/FormLoader';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useCompanyQuery } from '../../queries/companies/companies';
import { useNewId } from '../../queries/core/useNewId';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { VacancyForm } from './components/VacancyForm';

export function VacancyFormScreen({ route }: RouteProps<'VacancyForm'>): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useCurrentUser();
  const { vacancyId, sourceVacancyId } = route.params ?? {};
  const title = t(`companies.vacancyForm.${vacancyId ? 'editTitle' : 'createTitle'}`);
  if (!companyId) return <ForbiddenScreen title={title} />;
  return (
    <VacancyFormLoader
      // A link can change the parameters of the open screen.
      key={`${vacancyId}:${sourceVacancyId}`}
      title={title}
      companyId={companyId}
      sourceId={vacancyId ?? sourceVacancyId}
      isEditing={!!vacancyId}
    />
  );
}

interface VacancyFormLoaderProps {
  title: string;
  companyId: string;
  /** The vacancy to edit or to copy. */
  sourceId: string | undefined;
  isEditing: boolean;
}

function VacancyFormLoader({
  title,
  companyId,
  sourceId,
  isEditing,
}: VacancyFormLoaderProps): ReactElement {
  const user = useCurrentUser();
  const companyQuery = useCompanyQuery(companyId);
  const sourceQuery = useVacancyQuery(sourceId);
  const newVacancyId = useNewId();
  const [openedAtMs] = useState(Date.now);

  function renderForm(company: Company, source?: Vacancy): ReactElement {
    if (source && source.companyId !== companyId) return <ForbiddenScreen title={title} />;
    const formProps = { title, company, source, isEditing };
    if (!source) {
      return (
        <VacancyForm
          {...formProps}
          initialValues={createBlankValues(newVacancyId, company, user.id)}
        />
      );
    }
    const values = isEditing
      ? toEditValues(source)
      : toDuplicateValues(newVacancyId, source, openedAtMs);
    return <VacancyForm {...formProps} initialValues={values} />;
  }

  return (
    <FormLoader title={title} query={companyQuery}>
      {(company) =>
        sourceId === undefined ? (
          renderForm(company)
        ) : (
          <FormLoader title={title} query={sourceQuery}>
            {(source) => renderForm(company, source)}
          </FormLoader>
        )
      }
    </FormLoader>
  );
}
