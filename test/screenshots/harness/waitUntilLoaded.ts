import { expect, type Page } from '@playwright/test';

const QUIET_PERIOD_MS = 400;
const MAX_STABILITY_WAIT_MS = 3000;

export function getSkeletons(page: Page) {
  // The navigators keep inactive screens mounted under aria-hidden.
  return page
    .locator('[data-testid="skeleton"]:not([aria-hidden="true"] *)')
    .filter({ visible: true });
}

/** Waits for a pause in DOM changes. An endless animation is given up on, not an error. */
export function waitUntilStable(page: Page) {
  return page.evaluate(
    async ([quietPeriodMs, maxWaitMs]) => {
      await new Promise((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        });
        const changes = { subtree: true, childList: true, attributes: true, characterData: true };
        observer.observe(document.body, changes);
        setTimeout(() => observer.disconnect(), maxWaitMs);
      });
    },
    [QUIET_PERIOD_MS, MAX_STABILITY_WAIT_MS],
  );
}

function countLoadingImages(page: Page) {
  return page.evaluate(
    () =>
      [...document.images].filter((image) => {
        const { top, bottom } = image.getBoundingClientRect();
        // A lazy image on an inactive screen never loads.
        const isVisible = image.checkVisibility({ visibilityProperty: true });
        return !image.complete && isVisible && bottom > 0 && top < innerHeight;
      }).length,
  );
}

/** Waits until the screen is stable and shows no skeleton and no loading image. */
export async function waitUntilLoaded(page: Page) {
  await expect
    .poll(
      async () => {
        await waitUntilStable(page);
        const skeletonCount = await getSkeletons(page).count();
        return { skeletonCount, loadingImageCount: await countLoadingImages(page) };
      },
      { intervals: [0], timeout: 60_000 },
    )
    .toEqual({ skeletonCount: 0, loadingImageCount: 0 });
}
