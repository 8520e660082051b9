import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { createStyles } from '../../../theme/createStyles';

/** The pane's height relative to the question's, from the title row alone to most of the screen. */
const FLEX_STEPS = [0, 0.9, 6];
const DEFAULT_STEP_INDEX = 1;
const KEYBOARD_FLEX = 0.35;

/** A long passage that scrolls by itself above its questions, and so keeps the reader's position. */
export function PassagePane({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [stepIndex, setStepIndex] = useState(DEFAULT_STEP_INDEX);
  const stepFlex = FLEX_STEPS[stepIndex] ?? 0;
  const flexGrow = isKeyboardVisible ? Math.min(stepFlex, KEYBOARD_FLEX) : stepFlex;

  return (
    <View style={[styles.pane, { flexGrow }]}>
      <Row gap="none" style={styles.titleRow}>
        <AppText role="heading" variant="label" numberOfLines={1} flex>
          {title ?? t('exams.passage.title')}
        </AppText>
        <IconButton
          icon="chevron-up"
          accessibilityLabel={t('exams.passage.shrink')}
          isDisabled={stepIndex === 0}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
        <IconButton
          icon="chevron-down"
          accessibilityLabel={t('exams.passage.enlarge')}
          isDisabled={stepIndex === FLEX_STEPS.length - 1}
          onPress={() => setStepIndex(stepIndex + 1)}
        />
      </Row>
      <ScrollView
        aria-hidden={stepIndex === 0}
        persistentScrollbar
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  pane: {
    flexBasis: sizes.touchTarget + 2,
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  titleRow: { paddingLeft: sizes.gutter, paddingRight: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
}));
