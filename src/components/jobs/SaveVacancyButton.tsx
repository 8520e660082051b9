import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedVacancyIdsQuery, useSaveVacancyToggle } from '../../queries/jobs/savedVacancies';
import { HeartButton } from '../HeartButton';

interface SaveVacancyButtonProps {
  vacancy: VacancySummary;
  isOnGradient?: boolean;
}

export function SaveVacancyButton({
  vacancy: { id, title },
  isOnGradient,
}: SaveVacancyButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = useSavedVacancyIdsQuery().data?.includes(id) ?? false;
  const setSaved = useSaveVacancyToggle();
  return (
    <HeartButton
      isActive={isSaved}
      isOnGradient={isOnGradient}
      accessibilityLabel={t(isSaved ? 'jobs.saved.remove' : 'jobs.saved.save', { title })}
      onPress={() => setSaved(id, !isSaved)}
    />
  );
}
