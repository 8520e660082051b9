import { expect, test } from './helpers/fixtures';

test('shows a connections-only CV once its owner accepts the request', async ({ openApp }) => {
  const requester = await openApp({ userId: 'anar', path: '/people/dulguun' });
  await expect(requester.getByText('Холбогдсоны дараа CV харагдана')).toBeVisible();
  await requester.getByRole('button', { name: 'Холбогдох', exact: true }).click();

  const owner = await openApp({ userId: 'dulguun', path: '/connections?tab=requests' });
  await owner.getByRole('button', { name: 'Зөвшөөрөх' }).click();

  await expect(requester.getByText('Татварын тайлан')).toBeVisible();
});
