import { formatDate } from '@garaa/domain/common/dates';
import { readSignInCode } from '../helpers/readSignInCode';
import { expect, test } from './helpers/fixtures';

const WRITE_CHANNEL_PATTERN = /Firestore\/Write\/channel/;

test('a new student signs in by code, searches, applies and sees the submission', async ({
  openApp,
}) => {
  const email = 'first-job@example.mn';
  const page = await openApp();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: 'Код авах' }).click();
  await page.getByLabel('Баталгаажуулах код').fill(await readSignInCode(email));
  await page.getByRole('textbox', { name: 'Нэр' }).fill('Б.Сувд');
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Эхлэх' }).click();

  await page.getByRole('tab', { name: 'Ажил' }).click();
  await page.getByRole('searchbox').fill('barista nomt');
  await page.getByRole('button', { name: /^Бариста, Номт/ }).click();
  await page.getByRole('button', { name: 'Анкет илгээх' }).click();
  await page.getByRole('textbox', { name: 'Захидал' }).fill('Оройн ээлжид ажиллаж чадна.');
  await page.getByRole('button', { name: 'Илгээх', exact: true }).click();
  await page.getByRole('button', { name: 'Миний анкетууд' }).click();

  const timeline = page.getByTestId('application-card').getByRole('listitem');
  await expect(timeline).toContainText([`Илгээсэн${formatDate(Date.now())}`]);
});

test('an application interrupted during its write ends as one application', async ({ openApp }) => {
  const page = await openApp({ userId: 'batbayar', path: '/jobs/nomt-ger-cashier/apply' });
  await page.route(WRITE_CHANNEL_PATTERN, (route) => route.abort());
  const submitButton = page.getByRole('button', { name: 'Илгээх', exact: true });
  await submitButton.click();
  await expect(page.getByText('Хариу хэт удлаа')).toBeVisible({ timeout: 30_000 });

  await submitButton.click();
  await page.unroute(WRITE_CHANNEL_PATTERN);

  await page.getByRole('button', { name: 'Миний анкетууд' }).click();
  await expect(page.getByTestId('application-card')).toHaveCount(1);
});
