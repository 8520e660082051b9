import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { getVacancyReference } from '../../functions/companies/references';
import { getUserReference } from '../../functions/users/users';
import { createTestUser } from '../helpers/createTestUser';
import { buildCompany, createTestVacancy } from '../helpers/jobFactories';
import { listCardIds, typeQuery } from '../helpers/jobScreens';
import { renderApp } from '../helpers/renderApp';
import { waitUntil } from '../helpers/waitUntil';

beforeAll(async () => {
  const company = buildCompany();
  await createTestVacancy(company, { id: 'closed', title: 'Касс', status: 'closed' });
  await createTestVacancy(company, { id: 'expired', deadline: '2020-01-01' });
  await createTestVacancy(company, {
    id: 'waiter',
    title: 'Зөөгч',
    district: 'MN1110',
    weekdays: ['sat'],
  });
  await createTestVacancy(company, { id: 'barista', title: 'Бариста' });
});

async function renderJobs(services = {}) {
  const user = await createTestUser();
  const app = await renderApp({ user, link: 'jobs', services });
  await screen.findByText('2 ажлын байр');
  return { app, user };
}

const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

it('finds a vacancy as the query is typed in Latin letters', async () => {
  await renderJobs();
  typeQuery('zuu');
  expect(listCardIds()).toEqual(['waiter']);
});

it("names the area of the results, not the profile's city", async () => {
  await renderJobs();
  expect(screen.getByText('Бүх хот, аймаг')).toBeOnTheScreen();
});

it('offers a submitted query again', async () => {
  await renderJobs();
  typeQuery('zuugch');
  fireEvent(screen.getByLabelText('Ажил, компани хайх'), 'submitEditing');
  typeQuery('');
  await pressLabel('Сүүлд хайсан: zuugch');
  expect(listCardIds()).toEqual(['waiter']);
});

it('counts the results of a filter in the sheet', async () => {
  await renderJobs();
  await pressLabel('Шүүлтүүр');
  await pressLabel('Байршил');
  await pressLabel('Баянзүрх');
  expect(screen.getByText('1 ажил харах')).toBeOnTheScreen();
});

it("reopens an alert's search from its card", async () => {
  await renderJobs();
  typeQuery('Зөөгч');
  await pressLabel('Ажлын мэдэгдэл');
  await pressLabel('Ажлын мэдэгдэл үүсгэх');
  await screen.findByText('Шинэ зар хүлээж байна');
  await pressLabel('Буцах');
  await pressLabel('Хайлтыг цэвэрлэх');
  await pressLabel('Ажлын мэдэгдэл');
  await pressLabel('Зөөгч: зар харах');
  await waitFor(() => expect(listCardIds()).toEqual(['waiter']));
});

it('offers to remove the filter that hides every match', async () => {
  await renderJobs();
  typeQuery('бариста');
  await pressLabel('Дадлага');
  await pressLabel('Энэ нөхцөлийг хасах');
  expect(listCardIds()).toEqual(['barista']);
});

it('asks for free time once, and then filters by it', async () => {
  await renderJobs();
  for (const label of ['Шүүлтүүр', 'Хуваарь', 'Чөлөөт цагт таарах', 'Бямба, Орой', 'Хадгалах'])
    await pressLabel(label);
  await waitFor(() => expect(listCardIds()).toEqual(['waiter']));
});

it('shows the card of a pressed map pin', async () => {
  await renderJobs();
  await pressLabel('Газрын зургаар харах');
  fireEvent.press(screen.getByTestId('map-pin-waiter'));
  expect(listCardIds()).toEqual(['waiter']);
});

it('explains a missing map and returns to the list', async () => {
  await renderJobs({ VacancyMap: null });
  await pressLabel('Газрын зургаар харах');
  expect(screen.getByText('Газрын зураг харах боломжгүй')).toBeOnTheScreen();
  await pressLabel('Жагсаалт руу буцах');
  expect(listCardIds()).toEqual(['barista', 'waiter']);
});

it('lists a saved vacancy after a restart', async () => {
  const { app, user } = await renderJobs();
  await pressLabel('Зөөгч: хадгалах');
  await waitUntil(
    async () =>
      (await getUserReference(user.id).collection('savedVacancies').doc('waiter').get()).exists,
  );
  await app.restartApp({ link: 'saved-jobs' });
  await waitFor(() => expect(listCardIds()).toEqual(['waiter']));
});

it('reverts a save that fails', async () => {
  const { app } = await renderJobs();
  act(() => app.connectivityMonitor.setOnline(false));
  await pressLabel('Зөөгч: хадгалах');
  await screen.findByText('Интернэтгүй байна. Холбогдоод дахин оролдоно уу.');
  expect(await screen.findByLabelText('Зөөгч: хадгалах')).toBeOnTheScreen();
});

it('marks a saved vacancy that has closed', async () => {
  const user = await createTestUser();
  await getUserReference(user.id)
    .collection('savedVacancies')
    .doc('closed')
    .set({ savedAt: new Date() });
  await renderApp({ user, link: 'saved-jobs' });
  expect(await screen.findByText('Хаагдсан')).toBeOnTheScreen();
});

it('shares a vacancy with its deep link', async () => {
  const app = await renderApp({ user: await createTestUser(), link: 'jobs/barista' });
  await pressLabel('Бусад үйлдэл');
  await pressLabel('Хуваалцах');
  expect(app.systemActions.sharedTexts).toEqual([
    'Бариста · Өглөө Кофе\n9,000–11,000₮ / цаг\ngaraa://jobs/barista',
  ]);
});

it('opens a vacancy once after a double tap on its card', async () => {
  await renderJobs();
  const card = screen.getByLabelText(/^Зөөгч, /);
  act(() => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await screen.findByText('Ажлын тухай');
  expect(screen.getAllByText('Ажлын тухай', { includeHiddenElements: true })).toHaveLength(1);
});

it('focuses the search field for action=search', async () => {
  jest.mocked(TextInput.prototype.focus).mockClear();
  await renderApp({ user: await createTestUser(), link: 'jobs?action=search' });
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

it('opens a chat with the contact, with the vacancy pinned', async () => {
  const contact = await createTestUser({ role: 'employer' });
  await getVacancyReference('barista').update({ contactUserId: contact.id });
  await renderApp({ user: await createTestUser(), link: 'jobs/barista' });
  await pressLabel('Ажил олгогчтой чатлах');
  expect(await screen.findByLabelText('Ажлын байр: Бариста')).toBeOnTheScreen();
});

it('opens the report form from the menu of a vacancy', async () => {
  await renderApp({ user: await createTestUser(), link: 'jobs/barista' });
  await pressLabel('Бусад үйлдэл');
  await pressLabel('Мэдээлэх');
  expect(await screen.findByText('Залилан')).toBeOnTheScreen();
});

it('explains a link with a malformed vacancy id', async () => {
  await renderApp({ user: await createTestUser(), link: 'jobs/barista.' });
  expect(await screen.findByText('Ажлын байр олдсонгүй')).toBeOnTheScreen();
});
