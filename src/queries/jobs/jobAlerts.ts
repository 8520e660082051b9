import type { VacancyFilters } from '@garaa/domain/jobs/filters';
import type { JobAlert } from '@garaa/domain/jobs/jobAlert';
import { searchText } from '@garaa/domain/jobs/searchVacancies';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  createJobAlert,
  deleteJobAlert,
  fetchJobAlerts,
  setJobAlertActive,
} from '../../api/jobs/jobAlerts';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useToggleMutation } from '../core/useToggleMutation';
import { useVacancyIndexQuery } from './vacancyIndex';

const ALERTS_KEY = ['jobAlerts'];

export function useJobAlertsQuery(): UseQueryResult<JobAlert[]> {
  const { firebase } = useServices();
  return useQuery({ queryKey: ALERTS_KEY, queryFn: () => fetchJobAlerts(firebase) });
}

export function useCreateJobAlertMutation(): AppMutation<VacancyFilters, void> {
  const { firebase } = useServices();
  const { data: index } = useVacancyIndexQuery();
  return useAppMutation({
    mutationFn(filters: VacancyFilters) {
      const search = index && searchText(index, filters.query, { by: 'newest' }, Date.now());
      return createJobAlert(firebase, filters, search?.matchLevel ?? 'exact');
    },
    invalidates: [ALERTS_KEY],
  });
}

export function useJobAlertToggle(): (alertId: string, active: boolean) => void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useToggleMutation({
    getKey: (alertId: string) => `jobAlert:${alertId}`,
    updateCache: (alertId, active) =>
      queryClient.setQueryData<JobAlert[]>(ALERTS_KEY, (alerts) =>
        alerts?.map((alert) => (alert.id === alertId ? { ...alert, active } : alert)),
      ),
    write: (alertId, active) => setJobAlertActive(firebase, alertId, active),
  });
}

export function useDeleteJobAlertMutation(): AppMutation<string, void> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (alertId: string) => deleteJobAlert(firebase, alertId),
    invalidates: [ALERTS_KEY],
  });
}
