import type { VocabularyWord } from '@garaa/domain/learning/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { GradientCard } from '../../../components/GradientCard';
import { IconLabel } from '../../../components/IconLabel';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import type { GradientName } from '../../../theme/gradients';

const FLIP_TIMING = { duration: 320 };
const PERSPECTIVE = 1200;
// Shorter words are drawn larger, so that the strokes of a single character are clear.
const MAX_LARGE_WORD_LENGTH = 9;
const MAX_HUGE_WORD_LENGTH = 3;

interface FlipCardProps {
  word: VocabularyWord;
  gradient?: GradientName;
  isFlipped: boolean;
  onFlip: () => void;
}

export function FlipCard({ word, gradient, isFlipped, onFlip }: FlipCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const angle = useDerivedValue(() => withTiming(isFlipped ? 180 : 0, FLIP_TIMING));

  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));
  const isShortWord = word.word.length <= MAX_HUGE_WORD_LENGTH;
  const backText = [word.word, word.meaning, word.example, word.exampleTranslation].join('. ');

  return (
    <Touchable
      accessibilityLabel={isFlipped ? backText : word.word}
      accessibilityHint={t(`learning.vocabulary.${isFlipped ? 'showWord' : 'showMeaning'}`)}
      onPress={onFlip}
      style={styles.card}
    >
      <Animated.View aria-hidden={!isFlipped} style={[styles.face, styles.back, backStyle]}>
        <Column align="center" justify="center" gap="xl" style={styles.grow}>
          <Column gap="xxs">
            <AppText variant={isShortWord ? 'score' : 'title'} color="primary" align="center">
              {word.word}
            </AppText>
            {!!word.reading && (
              <AppText color="secondary" align="center">
                {word.reading}
              </AppText>
            )}
          </Column>
          <AppText variant="display" align="center">
            {word.meaning}
          </AppText>
        </Column>
        <Column gap="xs" padding="lg" style={styles.example}>
          <AppText variant="reading" weight="medium" align="center">
            {word.example}
          </AppText>
          <AppText variant="small" color="secondary" align="center">
            {word.exampleTranslation}
          </AppText>
        </Column>
      </Animated.View>
      <Animated.View aria-hidden={isFlipped} style={[styles.front, frontStyle]}>
        <GradientCard gradient={gradient} style={styles.face}>
          <Column align="center" justify="center" style={styles.grow}>
            <AppText
              variant={word.word.length > MAX_LARGE_WORD_LENGTH ? 'display' : 'score'}
              style={isShortWord && styles.hugeWord}
              color="onPrimary"
              align="center"
            >
              {word.word}
            </AppText>
            {!!word.reading && (
              <AppText variant="reading" color="onPrimary" align="center">
                {word.reading}
              </AppText>
            )}
          </Column>
          <Column align="center">
            <IconLabel
              icon="gesture-tap"
              color="onPrimary"
              label={t('learning.vocabulary.showMeaning')}
            />
          </Column>
        </GradientCard>
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: { flexGrow: 1, minHeight: 280 },
  grow: { flexGrow: 1 },
  hugeWord: { fontSize: 64, lineHeight: 80 },
  face: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, borderRadius: radii.sheet },
  front: { position: 'absolute', inset: 0 },
  back: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  example: { borderRadius: radii.card, backgroundColor: colors.muted },
}));
