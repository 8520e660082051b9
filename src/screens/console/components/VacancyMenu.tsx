import type { ManagedVacancy } from '@garaa/domain/companies/vacancyInput';
import { isVacancyOpen } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { useNowMs } from '../../../components/useNowMs';

interface VacancyMenuProps {
  vacancy: ManagedVacancy;
  onClose: () => void;
}

export function VacancyMenu({ vacancy, onClose }: VacancyMenuProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const navigation = useNavigation();
  const { id: vacancyId, status } = vacancy;
  const isEditable = !vacancy.isClosedByModerator;
  return (
    <ActionSheet
      isVisible
      title={vacancy.title}
      onClose={onClose}
      actions={[
        {
          label: t('companies.console.menu.view'),
          icon: 'eye-outline',
          onPress: () => navigation.navigate('JobDetail', { vacancyId }),
        },
        isEditable && {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('VacancyForm', { vacancyId }),
        },
        isEditable && {
          label: t('companies.console.menu.duplicate'),
          icon: 'content-copy',
          onPress: () => navigation.navigate('VacancyForm', { sourceVacancyId: vacancyId }),
        },
        isEditable &&
          !isVacancyOpen(vacancy, nowMs) && {
            label: t(`companies.console.menu.${status === 'open' ? 'extend' : 'reopen'}`),
            icon: 'restore',
            onPress: () => navigation.navigate('ReopenVacancy', { vacancyId }),
          },
        status === 'open' && {
          label: t('companies.console.menu.close'),
          icon: 'archive-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('CloseVacancy', { vacancyId }),
        },
      ]}
    />
  );
}
