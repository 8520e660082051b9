import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import type { SelectOption } from '../../../components/SegmentedControl';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { STATUS_ICONS, STATUS_TONES } from './QuestionGrid';

const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

interface OptionListProps {
  options: readonly SelectOption<string>[];
  answer: string;
  onChange?: (answer: string) => void;
  /** In a review: marks this option correct, and a different `answer` wrong. */
  correctAnswer?: string;
}

export function OptionList({
  options,
  answer,
  onChange,
  correctAnswer,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function getState(value: string): 'correct' | 'incorrect' | 'selected' | 'plain' {
    if (value === correctAnswer) return 'correct';
    if (value !== answer) return 'plain';
    return correctAnswer === undefined ? 'selected' : 'incorrect';
  }

  function renderOption({ value, label }: SelectOption<string>, index: number): ReactElement {
    const state = getState(value);
    const isGraded = state === 'correct' || state === 'incorrect';
    const style = [styles.option, styles[state]];
    const content = (
      <>
        <IconTile
          isRound
          size={32}
          text={String.fromCharCode(FIRST_LETTER_CODE + index)}
          icon={isGraded ? STATUS_ICONS[state] : undefined}
          tone={isGraded ? STATUS_TONES[state] : state === 'selected' ? 'filled' : 'neutral'}
        />
        <Column flex gap="none">
          <AppText>{label}</AppText>
          {isGraded && (
            <AppText variant="caption" weight="medium" color={STATUS_TONES[state]}>
              {t(value === answer ? 'exams.answer.label' : 'exams.review.correctAnswer')}
            </AppText>
          )}
        </Column>
      </>
    );
    if (!onChange)
      return (
        <View key={value} accessible style={style}>
          {content}
        </View>
      );
    return (
      <Touchable
        key={value}
        role="radio"
        accessibilityLabel={label}
        aria-checked={value === answer}
        onPress={() => onChange(value)}
        style={style}
      >
        {content}
      </Touchable>
    );
  }

  return <Column role={onChange && 'radiogroup'}>{options.map(renderOption)}</Column>;
}

const useStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  plain: { borderColor: colors.border },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  correct: {
    borderColor: tones.green.foreground,
    boxShadow: `0 0 0 1px ${tones.green.foreground}`,
  },
  incorrect: { borderColor: tones.red.foreground, boxShadow: `0 0 0 1px ${tones.red.foreground}` },
}));
