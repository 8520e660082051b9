import { expect, test } from './helpers/fixtures';

const WITH_PANEL = { switches: { panel: true } };

test('signs in with the code that the panel shows', async ({ openApp }) => {
  const page = await openApp(WITH_PANEL);
  const app = page.frameLocator('iframe');
  await app.getByRole('textbox').fill('panel-user@example.mn');
  await app.getByRole('button', { name: 'Код авах' }).click();

  const code = await page.getByTitle('panel-user@example.mn').innerText();
  await app.getByLabel('Баталгаажуулах код').fill(code);

  await expect(app.getByText('Тавтай морил!')).toBeVisible();
});

test('replaces the sign-in screen with the tabs after a one-tap login', async ({ openApp }) => {
  const page = await openApp(WITH_PANEL);

  await page.getByRole('button', { name: 'Г.Ану' }).click();

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Чат' })).toBeVisible();
});

test('shows the offline banner when the online switch is turned off', async ({ openApp }) => {
  const page = await openApp({ ...WITH_PANEL, account: 'student', path: '/settings' });
  const app = page.frameLocator('iframe');
  await app.getByText('anu@example.mn').waitFor();

  await page.getByRole('switch', { name: 'Online' }).click();

  await expect(app.getByText('Офлайн').filter({ visible: true }).last()).toBeVisible();
});
