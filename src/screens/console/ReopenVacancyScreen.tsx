import { DAY_MS, formatDay, getDay } from '@garaa/domain/common/dates';
import { isDeadlinePast, reopenVacancyContract } from '@garaa/domain/companies/vacancyInput';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ForbiddenScreen } from '../../components/ForbiddenScreen';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { VacancyCardPreview } from '../../components/jobs/VacancyCard';
import { showToast } from '../../components/toast';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useReopenVacancyMutation } from '../../queries/companies/vacancies';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { DeadlineField } from './components/DeadlineField';

const SUGGESTED_EXTENSION_MS = 14 * DAY_MS;

function ReopenForm({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reopenVacancy = useReopenVacancyMutation();
  const [nowMs] = useState(Date.now);
  const pastDeadline = isDeadlinePast(vacancy.deadline, nowMs) ? vacancy.deadline : null;
  // The save opens the vacancy, which must not reword the form that is submitting.
  const [action] = useState<'extend' | 'reopen'>(vacancy.status === 'open' ? 'extend' : 'reopen');

  const form = useZodForm({
    schema: reopenVacancyContract.input,
    initialValues: {
      vacancyId: vacancy.id,
      deadline: pastDeadline ? getDay(nowMs + SUGGESTED_EXTENSION_MS) : vacancy.deadline,
    },
    async onSubmit(input) {
      await reopenVacancy.mutateAsync(input);
      showToast(t(`companies.console.${action}.done`));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      backIcon="close"
      title={t(`companies.console.${action}.title`)}
      submitLabel={t(`companies.console.${action}.submit`)}
    >
      <VacancyCardPreview vacancy={vacancy} />
      <AppText color="secondary">{t('companies.console.renewal.help')}</AppText>
      {pastDeadline && (
        <Banner
          tone="amber"
          icon="clock-alert-outline"
          message={t('companies.console.renewal.expired', { day: formatDay(pastDeadline) })}
        />
      )}
      <DeadlineField />
    </FormScreen>
  );
}

export function ReopenVacancyScreen({ route }: RouteProps<'ReopenVacancy'>): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useCurrentUser();
  const title = t('companies.console.reopen.title');
  return (
    <FormLoader title={title} query={useVacancyQuery(route.params.vacancyId)}>
      {(vacancy) =>
        vacancy.companyId === companyId ? (
          <ReopenForm vacancy={vacancy} />
        ) : (
          <ForbiddenScreen title={title} />
        )
      }
    </FormLoader>
  );
}
