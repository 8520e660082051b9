import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone | 'onGradient';
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { onGradient, tones } = useTheme();
  const styles = useStyles();
  const color = tone === 'onGradient' ? 'onPrimary' : tone;
  const backgroundColor = tone === 'onGradient' ? onGradient.fill : tones[tone].background;
  return (
    // The wrapper keeps the tag at its own width in a Column and centred in a Row.
    <View style={styles.wrapper}>
      <View style={[styles.tag, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="caption" weight="medium" color={color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  wrapper: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
}));
