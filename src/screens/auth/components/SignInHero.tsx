import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Column } from '../../../components/Column';
import { GradientHeader } from '../../../components/GradientHeader';
import { Row } from '../../../components/Row';
import { useTheme } from '../../../context/ThemeContext';
import { createStyles } from '../../../theme/createStyles';

const MAX_ARTWORK_HEIGHT = 150;
const MIN_ARTWORK_HEIGHT = 80;
/** What the heading and the form need; the artwork takes what is left, so the button stays in view. */
const CONTENT_HEIGHT = 610;

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const spareHeight = useWindowDimensions().height - CONTENT_HEIGHT;
  const hasArtwork = spareHeight >= MIN_ARTWORK_HEIGHT;
  const brand = (
    <Row gap="md" style={styles.brand}>
      <Column align="center" justify="center" style={styles.markTile}>
        <BrandMark size={26} isOnGradient />
      </Column>
      <AppText variant="title" color="onPrimary">
        {t('common.appName')}
      </AppText>
    </Row>
  );

  return (
    <GradientHeader topRow={brand} style={[styles.hero, hasArtwork && styles.heroWithArtwork]}>
      <AppText variant="display" color="onPrimary" role="heading">
        {t('auth.signIn.slogan')}
      </AppText>
      <AppText color="onPrimary">{t('auth.signIn.tagline')}</AppText>
      {hasArtwork && (
        <Svg
          width="100%"
          height={Math.min(MAX_ARTWORK_HEIGHT, spareHeight)}
          viewBox="0 0 270 150"
          preserveAspectRatio="xMidYMax meet"
          aria-hidden
        >
          <Rect
            x={0}
            y={106}
            width={84}
            height={60}
            rx={14}
            fill={colors.onPrimary}
            opacity={0.2}
          />
          <Rect
            x={93}
            y={72}
            width={84}
            height={94}
            rx={14}
            fill={colors.onPrimary}
            opacity={0.4}
          />
          <Rect x={186} y={38} width={84} height={128} rx={14} fill={colors.onPrimary} />
          <Path
            d="M20 86 Q104 14 200 20"
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeDasharray="3 8"
            strokeLinecap="round"
          />
          <Circle cx={228} cy={20} r={13} fill={colors.accent} />
        </Svg>
      )}
    </GradientHeader>
  );
}

const useStyles = createStyles(({ onGradient, radii, sizes, spacing }) => ({
  hero: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  heroWithArtwork: { paddingBottom: 0 },
  brand: { paddingTop: spacing.lg },
  markTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: onGradient.fill,
  },
}));
