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
  const tagStyle = [styles.tag, { backgroundColor }];
  const text = (
    <AppText variant="caption" weight="medium" color={color} style={!icon && tagStyle}>
      {label}
    </AppText>
  );
  return (
    // The wrapper keeps the tag at its own width in a Column and centred in a Row.
    <View style={styles.wrapper}>
      {icon ? (
        <View style={[tagStyle, styles.withIcon]}>
          <Icon name={icon} size={14} color={color} />
          {text}
        </View>
      ) : (
        text
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  wrapper: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
