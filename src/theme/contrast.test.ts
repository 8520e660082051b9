import { gradients } from './gradients';
import { darkTheme, lightTheme } from './theme';

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function findLowContrastPairs(foregrounds: readonly string[], backgrounds: readonly string[]) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => {
      const luminances = pair.map(calculateLuminance);
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
    });
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_, { colors, tones }) => {
  test('keeps a text contrast of 4.5 on every surface', () => {
    expect(
      findLowContrastPairs(
        [colors.text, colors.secondary, colors.primary],
        [colors.page, colors.card, colors.tint, colors.muted],
      ),
    ).toEqual([]);
  });

  test.each(Object.entries(tones))('keeps a contrast of 4.5 for the %s tone', (_name, tone) => {
    expect(
      findLowContrastPairs([tone.foreground], [tone.background, colors.card, colors.page]),
    ).toEqual([]);
  });

  test('keeps a contrast of 4.5 on filled controls and gradients', () => {
    expect(
      findLowContrastPairs(
        [colors.onPrimary],
        [colors.primaryFill, colors.dangerFill, ...Object.values(gradients).flat()],
      ),
    ).toEqual([]);
  });
});
