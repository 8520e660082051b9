import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import type { LabeledAction } from './SectionHeader';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({
  message,
  tone = 'blue',
  icon = tone === 'red' ? 'alert-circle-outline' : 'information-outline',
  action,
}: BannerProps): ReactElement {
  const { radii, sizes, tones } = useTheme();
  const isError = tone === 'red';

  // iOS has no live regions.
  useEffect(() => {
    if (isError && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      paddingX="md"
      style={{ borderRadius: radii.control, backgroundColor: tones[tone].background }}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="footnote" weight="medium" color={tone} flex style={{ paddingVertical: 11 }}>
        {message}
      </AppText>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={{ minHeight: sizes.touchTarget, maxWidth: '40%', justifyContent: 'center' }}
        >
          <AppText
            variant="label"
            color={tone}
            align="right"
            style={{ textDecorationLine: 'underline' }}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
