import { MINUTE_MS } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatCountdown } from '../../../i18n/examText';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { createStyles } from '../../../theme/createStyles';

/** The timer turns red, and shows even if hidden, for this long before the end. */
const WARNING_MS = MINUTE_MS;

export function SectionTimer({ store }: { store: SessionStore }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingMs = useSessionValue(store, ({ clock }) => clock.remainingMs);
  const isEnding = remainingMs <= WARNING_MS;
  const isHidden = useSessionValue(store, ({ progress }) => progress.isTimerHidden) && !isEnding;
  const time = formatCountdown(remainingMs);
  const color = isEnding ? 'red' : 'primary';
  return (
    <Touchable
      accessibilityLabel={
        isHidden ? t('exams.runner.showTimer') : t('exams.runner.hideTimer', { time })
      }
      onPress={() => store.dispatch({ type: 'toggleTimer' })}
      style={styles.target}
    >
      <View style={[styles.pill, isEnding && styles.ending]}>
        <Icon name={isHidden ? 'timer-off-outline' : 'timer-outline'} size={18} color={color} />
        {!isHidden && (
          <AppText variant="label" weight="semiBold" color={color} style={styles.digits}>
            {time}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, tones }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  ending: { borderColor: tones.red.foreground, backgroundColor: tones.red.background },
  digits: { fontVariant: ['tabular-nums'] },
}));
