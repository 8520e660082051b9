import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import type {} from '../../../dev/preview/controls';
import { MEDIA_URL } from '../../../dev/emulators/addresses';
import type { Switches } from '../../../dev/preview/switches';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#7DB9F0"/>
  <circle cx="930" cy="220" r="90" fill="#FDE68A"/>
  <path d="M0 620 260 330l230 230 210-170 500 290v220H0z" fill="#4F7CAC"/>
  <path d="M0 700q350-130 650-20t550-30v250H0z" fill="#5DA463"/>
</svg>`;

function setSwitches(page: Page, changes: Partial<Switches>) {
  return page.evaluate((switches) => window.preview.setSwitches(switches), changes);
}

export function goOffline(page: Page) {
  return setSwitches(page, { online: false });
}

export function goOnline(page: Page) {
  return setSwitches(page, { online: true });
}

/** Follows a deep link without reloading the app. */
export function openPath(page: Page, path: string) {
  return page.evaluate((deepLinkPath) => window.preview.openPath(deepLinkPath), path);
}

/** Presses `button`, which opens the photo picker, and picks a drawn landscape. */
export async function pickPhoto(button: Locator) {
  const buffer = await sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer();
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Makes every later upload fail as a lost connection does. Downloads still work. */
export function failUploads(page: Page) {
  return page.route(`${MEDIA_URL}/**`, (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.abort(),
  );
}
