import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { createStyles } from '../../../theme/createStyles';

/** A word with missing letters, such as `lay___`. The capture keeps it in the split. */
const GAP_PATTERN = /([A-Za-z]+_+)/;

interface PassageTextProps {
  passage: string;
  /** The word with missing letters to highlight, counted from 0. */
  gapIndex?: number;
}

export function PassageText({ passage, gapIndex }: PassageTextProps): ReactElement {
  const styles = useStyles();
  if (gapIndex === undefined) {
    return (
      <Column gap="md">
        {passage.split(/\n{2,}/).map((paragraph, index) => (
          <AppText key={index} style={styles.text}>
            {paragraph}
          </AppText>
        ))}
      </Column>
    );
  }
  return (
    <AppText style={styles.text}>
      {passage.split(GAP_PATTERN).map((part, index) =>
        index === 2 * gapIndex + 1 ? (
          <AppText key={index} color="blue" weight="medium" style={[styles.text, styles.gap]}>
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyles(({ tones }) => ({
  text: { fontSize: 16, lineHeight: 25 },
  gap: { backgroundColor: tones.blue.background },
}));
