import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';

const LETTERS = 'ABCD';

const TILES = {
  open: { tone: 'neutral' },
  closed: { tone: 'neutral' },
  correct: { tone: 'green', icon: 'check-bold' },
  incorrect: { tone: 'red', icon: 'close-thick' },
} as const;

export type ChoiceStatus = keyof typeof TILES;

interface CheckChoiceProps {
  text: string;
  index: number;
  status: ChoiceStatus;
  isChosen: boolean;
  onPress: () => void;
}

export function CheckChoice({
  text,
  index,
  status,
  isChosen,
  onPress,
}: CheckChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={text}
      aria-checked={isChosen}
      onPress={status === 'open' ? onPress : undefined}
      style={[styles.choice, styles[status]]}
    >
      <IconTile text={LETTERS[index]} {...TILES[status]} size={30} isRound />
      <AppText flex color={status === 'closed' ? 'secondary' : 'text'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, tones }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  open: {},
  closed: {},
  correct: { borderColor: tones.green.foreground, backgroundColor: tones.green.background },
  incorrect: { borderColor: tones.red.foreground, backgroundColor: tones.red.background },
}));
