import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';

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
  const styles = useStyles();
  const nextAction = { label: t('exams.runner.next'), onPress: () => onChange(index + 1) };
  return (
    <>
      <Touchable
        accessibilityLabel={t('exams.runner.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
        style={styles.previous}
      >
        <Icon name="chevron-left" size={24} color="primary" />
      </Touchable>
      <Button
        variant="secondary"
        icon="view-grid-outline"
        label={`${index + 1} / ${count}`}
        accessibilityLabel={t('exams.grid.open', { number: index + 1, total: count })}
        onPress={onOpenGrid}
        style={styles.grid}
      />
      <Button flex {...(index === count - 1 ? lastAction : nextAction)} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  previous: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  grid: { paddingHorizontal: spacing.md },
}));
