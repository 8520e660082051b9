import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PreviousButton } from '../../../components/learning/PreviousButton';
import { spacing } from '../../../theme/metrics';

interface QuestionNavigationProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
  onOpenGrid: () => void;
  /** Takes the place of Next on the last question. */
  lastAction: { label: string; onPress: () => unknown };
}

export function QuestionNavigation({
  index,
  count,
  onChange,
  onOpenGrid,
  lastAction,
}: QuestionNavigationProps): ReactElement {
  const { t } = useTranslation();
  const nextAction = { label: t('exams.runner.next'), onPress: () => onChange(index + 1) };
  return (
    <>
      <PreviousButton
        accessibilityLabel={t('exams.runner.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Button
        variant="secondary"
        icon="view-grid-outline"
        label={`${index + 1} / ${count}`}
        accessibilityLabel={t('exams.grid.open', { number: index + 1, total: count })}
        onPress={onOpenGrid}
        style={{ paddingHorizontal: spacing.md }}
      />
      <Button flex {...(index === count - 1 ? lastAction : nextAction)} />
    </>
  );
}
