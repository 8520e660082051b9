import { getNextAttemptNumber } from '@garaa/domain/applications/application';
import { isVacancyOpen, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useLatestApplication } from '../../queries/applications/ownApplications';
import { Button } from '../Button';

/** The main button of a vacancy's footer. Only students apply, so other roles get nothing. */
export function ApplyButton({ vacancy }: { vacancy: VacancySummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { data: latest = null } = useLatestApplication(vacancy.id);
  const [nowMs] = useState(Date.now);
  if (role !== 'student') return null;

  if (getNextAttemptNumber(latest) === null) {
    return (
      <Button
        flex
        variant="tonal"
        icon="file-check-outline"
        label={t('applications.apply.track')}
        onPress={() => navigation.navigate('Applications')}
      />
    );
  }
  return (
    <Button
      flex
      label={t(latest ? 'applications.apply.again' : 'applications.apply.title')}
      isDisabled={!isVacancyOpen(vacancy, nowMs)}
      onPress={() => navigation.navigate('Apply', { vacancyId: vacancy.id })}
    />
  );
}
