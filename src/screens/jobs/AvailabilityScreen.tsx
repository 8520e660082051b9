import {
  availabilitySchema,
  EMPTY_AVAILABILITY,
  fitsAvailability,
  isAvailabilityEmpty,
  type Availability,
} from '@garaa/domain/jobs/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { QueryContent } from '../../components/QueryContent';
import { RowSkeleton } from '../../components/RowSkeleton';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useOpenVacanciesQuery } from '../../queries/jobs/vacancyIndex';
import { useAccountQuery, useUpdateAccountMutation } from '../../queries/users/account';
import { AvailabilityGrid } from './components/AvailabilityGrid';

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccountQuery();
  if (query.data)
    return <AvailabilityForm initialValues={query.data.availability ?? EMPTY_AVAILABILITY} />;
  return (
    <Screen title={t('jobs.availability.title')}>
      <QueryContent query={query} skeleton={<RowSkeleton count={7} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function AvailabilityForm({ initialValues }: { initialValues: Availability }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: updateAccount } = useUpdateAccountMutation();
  const form = useZodForm({
    schema: availabilitySchema,
    initialValues,
    async onSubmit(availability) {
      await updateAccount({
        availability: isAvailabilityEmpty(availability) ? null : availability,
      });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('jobs.availability.title')}
      submitLabel={t('common.save')}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('common.clear')}
          isDisabled={isAvailabilityEmpty(form.values)}
          onPress={() => form.setValues(EMPTY_AVAILABILITY)}
        />
      }
    >
      <AppText variant="small" color="secondary">
        {t('jobs.availability.help')}
      </AppText>
      <AvailabilityGrid availability={form.values} onChange={form.setValues} />
      <MatchCountBanner availability={form.values} />
    </FormScreen>
  );
}

function MatchCountBanner({ availability }: { availability: Availability }): ReactElement | null {
  const { t } = useTranslation();
  const { data: vacancies } = useOpenVacanciesQuery();
  if (isAvailabilityEmpty(availability))
    return <Banner icon="gesture-tap" message={t('jobs.availability.empty')} />;
  if (!vacancies) return null;
  const count = vacancies.filter((vacancy) => fitsAvailability(vacancy, availability)).length;
  return count > 0 ? (
    <Banner
      tone="green"
      icon="calendar-check-outline"
      message={t('jobs.availability.matchCount', { count })}
    />
  ) : (
    <Banner
      tone="amber"
      icon="calendar-remove-outline"
      message={t('jobs.availability.noMatches')}
    />
  );
}
