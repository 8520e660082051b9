import type { Page } from '@playwright/test';
import { sendText } from './helpers/chat';
import { goOffline, goOnline, openPath, pickPhoto } from './helpers/device';
import { expect, test } from './helpers/fixtures';

/** The sender and content of each bubble, oldest first. */
async function listBubbles(page: Page) {
  const labels = await page
    .getByTestId('message-list')
    .locator('[aria-label*=" · "]')
    .evaluateAll((bubbles) => bubbles.map((bubble) => bubble.getAttribute('aria-label') ?? ''));
  return labels.map((label) => label.split(' · ').slice(0, 2).join(': ')).reverse();
}

// These two seeded students have no conversation, and no other test signs in as them.
test('two users exchange texts and a photo, one of them offline in between', async ({
  openApp,
}) => {
  const sender = await openApp({ userId: 'ulzii', path: '/chats/anar' });
  const recipient = await openApp({ userId: 'anar', path: '/chats' });

  await sendText(sender, 'Сайн уу?');
  await recipient.getByRole('button', { name: 'Ж.Өлзий · 1 уншаагүй зурвас' }).click();
  await expect(sender.getByLabel(/Сайн уу\? · .* · Уншсан/)).toBeVisible();

  await goOffline(sender);
  await sendText(sender, 'Нэг');
  await pickPhoto(sender.getByRole('button', { name: 'Зураг хавсаргах' }));
  await sender.getByText('Хавсаргасан зураг').waitFor();
  await sendText(sender, 'Хоёр');
  await expect(sender.getByText('Илгээж байна')).toHaveCount(3);
  await sendText(recipient, 'Сайн, чи?');
  await expect(recipient.getByLabel(/Сайн, чи\? · .* · Илгээсэн/)).toBeVisible();

  await openPath(sender, '/settings');
  await goOnline(sender);
  await expect
    .poll(() => listBubbles(recipient))
    .toEqual([
      'Ж.Өлзий: Сайн уу?',
      'Та: Сайн, чи?',
      'Ж.Өлзий: Нэг',
      'Ж.Өлзий: Зураг',
      'Ж.Өлзий: Хоёр',
    ]);

  await recipient.getByRole('button', { name: /^Ж.Өлзий · Зураг/ }).click();
  await expect(recipient.locator('img[src*="size=full"]')).toHaveJSProperty('naturalWidth', 1200);
});
