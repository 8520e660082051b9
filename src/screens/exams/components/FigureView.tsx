import type { Figure } from '@garaa/domain/exams/practiceTest';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { lightColors } from '../../../theme/colors';
import { fonts } from '../../../theme/typography';

const VIEW_BOX_PATTERN = /viewBox=["'][-\d.]+[ ,]+[-\d.]+[ ,]+([\d.]+)[ ,]+([\d.]+)["']/;
const DEFAULT_ASPECT_RATIO = 4 / 3;

function getAspectRatio(svg: string): number {
  const [, width, height] = VIEW_BOX_PATTERN.exec(svg) ?? [];
  return Number(width) / Number(height) || DEFAULT_ASPECT_RATIO;
}

export function FigureView({ figure }: { figure: Figure }): ReactElement {
  return (
    // Figures are drawn in dark lines, so their ground is light in both themes.
    <Card style={{ backgroundColor: lightColors.card }}>
      <View
        accessible
        role="img"
        aria-label={figure.description}
        style={{ aspectRatio: getAspectRatio(figure.svg) }}
      >
        <SvgXml
          xml={figure.svg}
          width="100%"
          height="100%"
          fontFamily={fonts.regular}
          fallback={<Banner message={figure.description} />}
        />
      </View>
    </Card>
  );
}
