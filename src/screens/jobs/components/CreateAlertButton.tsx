import type { VacancyFilters } from '@garaa/domain/jobs/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/toast';
import { useCreateJobAlertMutation } from '../../../queries/jobs/jobAlerts';

export function useCreateAlert(filters: VacancyFilters): {
  createAlert: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useCreateJobAlertMutation();
  return {
    isPending,
    createAlert() {
      if (!isPending) mutate(filters, () => showToast(t('jobs.alerts.created')));
    },
  };
}

interface CreateAlertButtonProps {
  filters: VacancyFilters;
  label: string;
  variant: 'primary' | 'secondary';
  flex?: boolean;
}

export function CreateAlertButton({
  filters,
  ...buttonProps
}: CreateAlertButtonProps): ReactElement {
  const { createAlert, isPending } = useCreateAlert(filters);
  return (
    <Button {...buttonProps} icon="bell-plus-outline" isLoading={isPending} onPress={createAlert} />
  );
}
