import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeLocationProvider } from '../../dev/fakes/FakeLocationProvider';
import { createTestUser } from '../helpers/createTestUser';
import { buildCompany, createTestVacancy } from '../helpers/jobFactories';
import { listCardIds, selectSort } from '../helpers/jobScreens';
import { renderApp } from '../helpers/renderApp';

beforeAll(async () => {
  const darkhan = { city: 'MN45', district: null, lat: 49.49, lng: 105.92 };
  await createTestVacancy(buildCompany(), { id: 'darkhan', ...darkhan });
  await createTestVacancy(buildCompany(), { id: 'capital' });
  await createTestVacancy(buildCompany(), { id: 'no-pin', lat: null, lng: null });
});

async function sortWithLocationDenied() {
  const app = await renderApp({
    user: await createTestUser({ city: 'MN45' }),
    link: 'jobs',
    services: { locationProvider: new FakeLocationProvider({ status: 'denied' }) },
  });
  await selectSort('Хамгийн ойр');
  await screen.findByText('Байршил хаалттай тул зайг хотын төвөөс тооцлоо.');
  return app;
}

it("shows the banner and sorts from the centre of the profile's city", async () => {
  await sortWithLocationDenied();
  await waitFor(() => expect(listCardIds()).toEqual(['darkhan', 'capital', 'no-pin']));
});

it('opens the system settings from the banner', async () => {
  const app = await sortWithLocationDenied();
  fireEvent.press(screen.getByText('Тохиргоо'));
  expect(app.systemActions.openSettingsCount).toBe(1);
});
