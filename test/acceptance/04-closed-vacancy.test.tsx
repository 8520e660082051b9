import { screen } from '@testing-library/react-native';
import { createHiringEmployer } from '../helpers/applicationFactories';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

async function findApplyButton(overrides: Parameters<typeof createHiringEmployer>[0]) {
  const [{ vacancy }, user] = await Promise.all([
    createHiringEmployer(overrides),
    createTestUser(),
  ]);
  await renderApp({ user, link: `jobs/${vacancy.id}` });
  return screen.findByRole('button', { name: 'Анкет илгээх' });
}

test('disables Apply for a closed vacancy', async () => {
  expect(await findApplyButton({ status: 'closed' })).toBeDisabled();
});

test('disables Apply after the deadline', async () => {
  expect(await findApplyButton({ deadline: '2020-01-01' })).toBeDisabled();
});

test('enables Apply for an open vacancy', async () => {
  expect(await findApplyButton({ status: 'open' })).toBeEnabled();
});
