import { isVacancyOpen, type Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplyButton } from '../../../components/applications/ApplyButton';
import { Button } from '../../../components/Button';
import { useNowMs } from '../../../components/useNowMs';
import { useCurrentUser } from '../../../context/CurrentUserContext';

export function JobDetailActions({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const navigation = useNavigation();
  const { role, companyId } = useCurrentUser();
  const vacancyId = vacancy.id;

  if (companyId === vacancy.companyId) {
    return (
      <Button
        flex
        icon="account-multiple-outline"
        label={t('jobs.detail.applicants')}
        onPress={() => navigation.navigate('Applicants', { vacancyId })}
      />
    );
  }
  return (
    <>
      <Button
        flex={role !== 'student'}
        variant="secondary"
        icon="chat-outline"
        label={t('jobs.detail.message')}
        accessibilityLabel={t('jobs.detail.messageLabel')}
        isDisabled={!isVacancyOpen(vacancy, nowMs)}
        onPress={() =>
          navigation.navigate('Conversation', { userId: vacancy.contactUserId, vacancyId })
        }
      />
      <ApplyButton vacancy={vacancy} />
    </>
  );
}
