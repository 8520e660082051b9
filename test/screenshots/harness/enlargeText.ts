import type { Page } from '@playwright/test';
import { fonts } from '../../../src/theme/typography';

const FONT_SCALE = 1.3;

/**
 * Scales the mounted text as the phone's font size setting does. The DOM does not carry
 * `maxFontSizeMultiplier`, so text that the phone caps is scaled in full.
 */
export function enlargeText(page: Page) {
  return page.evaluate(
    ({ fontScale, fontFamilies }) => {
      const textStyles = [...document.querySelectorAll<HTMLElement>('body *')]
        .filter((element) => !element.closest('[data-testid="tab-bar"]'))
        .map((element) => {
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontFamily, fontSize, lineHeight };
        })
        .filter(({ fontFamily }) => fontFamilies.some((name) => fontFamily.includes(name)));
      for (const { element, fontSize, lineHeight } of textStyles) {
        element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      }
    },
    { fontScale: FONT_SCALE, fontFamilies: Object.values(fonts) },
  );
}
