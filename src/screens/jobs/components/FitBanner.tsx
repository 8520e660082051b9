import { fitsAvailability } from '@garaa/domain/jobs/schedule';
import { isVacancyOpen, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useNowMs } from '../../../components/useNowMs';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useAccountQuery } from '../../../queries/users/account';

/** Whether an open vacancy's schedule fits a student's free time. */
export function FitBanner({ vacancy }: { vacancy: VacancySummary }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { data: account } = useAccountQuery();
  const hasSchedule = vacancy.weekdays.length > 0 && vacancy.shifts.length > 0;
  if (role !== 'student' || !account || !hasSchedule || !isVacancyOpen(vacancy, nowMs)) return null;

  const openAvailability = (): void => navigation.navigate('Availability');
  if (!account.availability) {
    return (
      <Banner
        icon="calendar-question-outline"
        message={t('jobs.detail.fitUnknown')}
        action={{ label: t('jobs.detail.checkFit'), onPress: openAvailability }}
      />
    );
  }
  return fitsAvailability(vacancy, account.availability) ? (
    <Banner tone="green" icon="calendar-check-outline" message={t('jobs.detail.fits')} />
  ) : (
    <Banner
      tone="neutral"
      icon="calendar-remove-outline"
      message={t('jobs.detail.doesNotFit')}
      action={{ label: t('common.edit'), onPress: openAvailability }}
    />
  );
}
