import { screen, waitFor } from '@testing-library/react-native';
import { FakeLocationProvider } from '../../dev/fakes/FakeLocationProvider';
import { createTestUser } from '../helpers/createTestUser';
import { buildCompany, createTestVacancy } from '../helpers/jobFactories';
import { listCardIds, selectSort } from '../helpers/jobScreens';
import { renderApp } from '../helpers/renderApp';

// The 8 km vacancy is the newer one, and also the nearer one to the city centre.
beforeAll(async () => {
  await createTestVacancy(buildCompany(), { id: '2-km', lat: 47.982, lng: 106.9 });
  await createTestVacancy(buildCompany(), { id: '8-km', lat: 47.928, lng: 106.9 });
});

async function renderAtLink(link) {
  const locationProvider = new FakeLocationProvider({
    status: 'available',
    coordinates: { lat: 48, lng: 106.9 },
  });
  return renderApp({ user: await createTestUser(), link, services: { locationProvider } });
}

it('lists the 2 km vacancy before the 8 km one', async () => {
  await renderAtLink('jobs');
  await waitFor(() => expect(listCardIds()).toEqual(['8-km', '2-km']));

  await selectSort('Хамгийн ойр');

  await screen.findByText('Сүхбаатар · 2.0 км');
  expect(listCardIds()).toEqual(['2-km', '8-km']);
});

it('sorts by distance when opened with the nearest action', async () => {
  await renderAtLink('jobs?action=nearest');
  await waitFor(() => expect(listCardIds()).toEqual(['2-km', '8-km']));
});

it('does not ask for the position before it is needed', async () => {
  const app = await renderAtLink('jobs');
  await screen.findByText('2 ажлын байр');
  expect(app.locationProvider.requestCount).toBe(0);
});
