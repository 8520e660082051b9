import { pickPhoto } from './helpers/device';
import { expect, test } from './helpers/fixtures';

const LONG_WORD = 'ө'.repeat(200);

test('a post with a photo is published, commented on and deleted', async ({ openApp }) => {
  const page = await openApp({ userId: 'dulguun' });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await getButton('Нийтлэл бичих').click();
  await page.getByLabel('Нийтлэлийн бичвэр').fill(LONG_WORD);
  await pickPhoto(getButton('Зураг нэмэх'));
  await getButton('Зургийг хасах').waitFor();
  await getButton('Нийтлэх').click();

  const card = page.getByTestId(/^post-card-/).filter({ hasText: LONG_WORD, visible: true });
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await expect(card.getByText(LONG_WORD)).toBeInViewport({ ratio: 1 });

  await getButton(LONG_WORD).click();
  await page.getByLabel('Сэтгэгдэл бичих').fill('🎉🎉');
  await getButton('Илгээх').click();
  await expect(page.getByLabel('Сэтгэгдэл бичих')).toBeEmpty();
  await expect(page.getByText('🎉🎉')).toBeInViewport();

  await card.getByRole('button', { name: 'Бусад үйлдэл' }).click();
  await getButton('Устгах').click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Устгах' }).click();
  await expect(getButton('Нийтлэл бичих')).toBeVisible();
  await expect(card).toHaveCount(0);
});
