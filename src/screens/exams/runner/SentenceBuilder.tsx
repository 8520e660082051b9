import { formatTileIndexes, parseTileIndexes } from '@garaa/domain/exams/answers';
import type { PaperQuestion } from '@garaa/domain/exams/paperQuestion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Column } from '../../../components/Column';
import { createStyles } from '../../../theme/createStyles';

interface SentenceBuilderProps {
  question: Extract<PaperQuestion, { type: 'sentenceBuilding' }>;
  answer: string;
  onChange: (answer: string) => void;
}

export function SentenceBuilder({
  question,
  answer,
  onChange,
}: SentenceBuilderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { prefix, suffix, tiles } = question;
  const chosenIndexes = parseTileIndexes(answer);

  function removeTile(tileIndex: number): void {
    onChange(formatTileIndexes(chosenIndexes.filter((chosenIndex) => chosenIndex !== tileIndex)));
  }

  return (
    <Column gap="md">
      <View style={styles.sentence}>
        {!!prefix && <AppText variant="reading">{prefix}</AppText>}
        {chosenIndexes.map((tileIndex) => (
          <Chip
            key={tileIndex}
            isSelected
            label={tiles[tileIndex] ?? ''}
            accessibilityLabel={t('exams.answer.removeTile', { tile: tiles[tileIndex] ?? '' })}
            onPress={() => removeTile(tileIndex)}
          />
        ))}
        {chosenIndexes.length === 0 && <View style={styles.blank} />}
        {!!suffix && <AppText variant="reading">{suffix}</AppText>}
      </View>
      <ChipRow wrap>
        {tiles.map((tile, tileIndex) => (
          <Chip
            key={tileIndex}
            label={tile}
            isDisabled={chosenIndexes.includes(tileIndex)}
            onPress={() => onChange(formatTileIndexes([...chosenIndexes, tileIndex]))}
          />
        ))}
      </ChipRow>
      <AppText variant="footnote" color="secondary">
        {t('exams.answer.tilesHint')}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  sentence: {
    // Two rows from the start, so that the tiles below do not move under the finger.
    minHeight: 2 * sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  blank: { width: 140, height: spacing.xl, borderBottomWidth: 2, borderColor: colors.secondary },
}));
