import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { joinFacts } from '../../../i18n/joinFacts';
import { createStyles } from '../../../theme/createStyles';

export const STATUS_TONES = {
  answered: 'blue',
  unanswered: 'neutral',
  correct: 'green',
  incorrect: 'red',
  selfAssessed: 'violet',
} as const;
export type QuestionStatus = keyof typeof STATUS_TONES;

// Colour alone must not tell the statuses apart.
export const STATUS_ICONS: Partial<Record<QuestionStatus, IconName>> = {
  answered: 'circle-medium',
  correct: 'check',
  incorrect: 'close',
  selfAssessed: 'pencil-outline',
};

const COLUMN_COUNT = 6;

interface GridCell {
  id: string;
  number: number;
  status: QuestionStatus;
  isFlagged?: boolean;
}

interface QuestionGridProps<Cell> {
  cells: readonly Cell[];
  currentId: string;
  onSelect: (cell: Cell) => void;
}

export function QuestionGrid<Cell extends GridCell>({
  cells,
  currentId,
  onSelect,
}: QuestionGridProps<Cell>): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();

  function renderCell(cell: Cell): ReactElement {
    const tone = STATUS_TONES[cell.status];
    const icon = STATUS_ICONS[cell.status];
    const isCurrent = cell.id === currentId;
    return (
      <Touchable
        key={cell.id}
        accessibilityLabel={joinFacts(
          t('exams.question', { number: cell.number }),
          t(`exams.grid.statuses.${cell.status}`),
          cell.isFlagged && t('exams.runner.flagged'),
        )}
        aria-selected={isCurrent}
        onPress={() => onSelect(cell)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            { backgroundColor: tones[tone].background },
            isCurrent && styles.current,
          ]}
        >
          <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.3}>
            {cell.number}
          </AppText>
          <View style={styles.status}>{icon && <Icon name={icon} size={12} color={tone} />}</View>
          <View style={styles.flag}>
            {cell.isFlagged && <Icon name="flag" size={14} color="amber" />}
          </View>
        </View>
      </Touchable>
    );
  }

  return <View style={styles.grid}>{cells.map(renderCell)}</View>;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  target: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, padding: spacing.xs },
  cell: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  current: { borderColor: colors.primary },
  status: { position: 'absolute', bottom: 0 },
  flag: { position: 'absolute', top: 1, right: 1 },
}));
