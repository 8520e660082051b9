import { enlargeText } from '../screenshots/harness/enlargeText';
import { expect, test } from './helpers/fixtures';

test('a tab label stays on one line with large text on a narrow phone', async ({ openApp }) => {
  const page = await openApp({ account: 'student', path: '/cv' });
  const getLabelHeight = (name: string) =>
    page
      .getByRole('tab', { name })
      .getByText(name)
      .evaluate((label) => label.clientHeight);
  await page.getByRole('tab', { name: 'Ур чадвар' }).waitFor();

  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);

  expect(await getLabelHeight('Ур чадвар')).toBe(await getLabelHeight('Төсөл'));
});
