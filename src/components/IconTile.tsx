import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/colors';
import type { Theme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type TileTone = Tone | 'filled' | 'onGradient';

interface IconTileProps {
  icon?: IconName;
  /** One to three characters shown instead of an icon. */
  text?: string;
  tone?: TileTone;
  size?: number;
  isRound?: boolean;
  /** Drawn over the icon or text, and clipped to the tile. */
  overlay?: ReactNode;
  'aria-hidden'?: boolean;
}

export function getTileRadius(size: number, isRound?: boolean): number {
  return isRound ? size / 2 : Math.round(size * 0.28);
}

function getBackgroundColor(theme: Theme, tone: TileTone): string {
  if (tone === 'filled') return theme.colors.primaryFill;
  return tone === 'onGradient' ? theme.onGradient.fill : theme.tones[tone].background;
}

export function IconTile({
  icon,
  text,
  tone = 'blue',
  size = 40,
  isRound,
  overlay,
  ...viewProps
}: IconTileProps): ReactElement {
  const theme = useTheme();
  const color = tone === 'filled' || tone === 'onGradient' ? 'onPrimary' : tone;
  const fontSize = Math.max(12, Math.round(size * 0.37));
  return (
    <View
      {...viewProps}
      style={[
        styles.tile,
        !!overlay && styles.clipped,
        {
          width: size,
          height: size,
          borderRadius: getTileRadius(size, isRound),
          backgroundColor: getBackgroundColor(theme, tone),
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={color} />
      ) : (
        <AppText
          weight="semiBold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {text}
        </AppText>
      )}
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
});
