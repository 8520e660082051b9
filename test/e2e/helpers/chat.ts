import { expect, type Page } from '@playwright/test';

/** Sends `text` from an open conversation, and waits until the outbox has taken it. */
export async function sendText(page: Page, text: string) {
  const input = page.getByRole('textbox', { name: 'Зурвас бичих' });
  await input.fill(text);
  await page.getByRole('button', { name: 'Илгээх', exact: true }).click();
  await expect(input).toHaveValue('');
}
