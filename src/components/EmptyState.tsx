import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { LabeledAction } from './SectionHeader';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
  tone?: Tone;
  /** Smaller, for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'blue',
  isCompact,
}: EmptyStateProps): ReactElement {
  const { radii, spacing, tones } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'xl'}
      paddingX="lg"
      style={{ flexGrow: 1, paddingVertical: isCompact ? spacing.lg : 56 }}
    >
      <View style={{ padding: isCompact ? spacing.md : spacing.xl }}>
        <View
          style={{
            position: 'absolute',
            inset: 0,
            opacity: 0.4,
            borderRadius: radii.full,
            backgroundColor: tones[tone].background,
          }}
        />
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 100} isRound />
      </View>
      <Column align="center" style={{ width: '100%', maxWidth: 320 }}>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant="small" color="secondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} variant={isCompact ? 'tonal' : 'primary'} />}
    </Column>
  );
}
