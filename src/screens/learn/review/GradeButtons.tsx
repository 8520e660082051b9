import {
  REVIEW_GRADES,
  scheduleReview,
  type ReviewCard,
  type ReviewGrade,
} from '@garaa/domain/learning/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import type { Tone } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';

const GRADE_TONES: Record<ReviewGrade, Tone> = {
  again: 'red',
  hard: 'amber',
  good: 'green',
  easy: 'blue',
};

interface GradeButtonsProps {
  card: ReviewCard;
  isRepeat: boolean;
  onGrade: (grade: ReviewGrade) => void;
}

/** Each grade shows when the word would come back. */
export function GradeButtons({ card, isRepeat, onGrade }: GradeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const [nowMs] = useState(Date.now);

  if (isRepeat) {
    return (
      <>
        <Button
          variant="secondary"
          label={t('learning.review.repeat')}
          onPress={() => onGrade('again')}
        />
        <Button flex label={t('learning.review.remembered')} onPress={() => onGrade('good')} />
      </>
    );
  }
  return (
    <Row flex align="stretch" gap="xs" role="group" aria-label={t('learning.review.question')}>
      {REVIEW_GRADES.map((grade) => {
        const tone = GRADE_TONES[grade];
        const label = t(`learning.review.grades.${grade}`);
        const count = scheduleReview(card.schedule, grade, nowMs).intervalDays;
        const interval =
          grade === 'again'
            ? t('learning.review.repeat')
            : t('learning.review.interval', { count });
        return (
          <Touchable
            key={grade}
            accessibilityLabel={label}
            accessibilityHint={interval}
            onPress={() => onGrade(grade)}
            style={[styles.button, { backgroundColor: tones[tone].background }]}
          >
            <AppText variant="footnote" weight="semiBold" color={tone} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
            <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.1}>
              {interval}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
}));
