import { encodeShards } from '@garaa/domain/jobs/encodeShards';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../../functions/core/admin';
import { createTestUser } from '../helpers/createTestUser';
import { buildCompany, buildVacancy, createTestVacancy } from '../helpers/jobFactories';
import { listCardIds, selectSort, typeQuery } from '../helpers/jobScreens';
import { renderApp } from '../helpers/renderApp';

/** The collection of every document that a query or a listener has returned. */
const mockReadCollections = [];

jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  const recordReads = (documents) =>
    mockReadCollections.push(...documents.map(({ ref }) => ref.parent.id));
  return {
    ...sdk,
    async getDocsFromServer(query) {
      const snapshot = await sdk.getDocsFromServer(query);
      recordReads(snapshot.docs);
      return snapshot;
    },
    onSnapshot: (source, options, onNext, onError) =>
      sdk.onSnapshot(
        source,
        options,
        (snapshot) => {
          recordReads(snapshot.docChanges?.().map(({ doc }) => doc) ?? []);
          onNext(snapshot);
        },
        onError,
      ),
  };
});

function countReads() {
  const countIn = (id) => mockReadCollections.filter((collectionId) => collectionId === id).length;
  return { shardCount: countIn('vacancyIndex'), vacancyCount: countIn('vacancies') };
}

async function writeShards(vacancyCount) {
  const vacancies = Array.from({ length: vacancyCount }, (_, index) =>
    buildVacancy({ id: `indexed-${index}` }),
  );
  await Promise.all(
    encodeShards(vacancies, Date.now()).map((payload, index) =>
      firestore.doc(`vacancyIndex/${index}`).set({ payload }),
    ),
  );
}

/** Opens the Jobs tab on shards of `vacancyCount` vacancies and one later change. */
async function renderWithIndex(vacancyCount) {
  await writeShards(vacancyCount);
  const change = await createTestVacancy(buildCompany(), { title: 'Зөөгч' });
  mockReadCollections.length = 0;
  const app = await renderApp({ user: await createTestUser(), link: 'jobs' });
  await screen.findByText(`${vacancyCount + 1} ажлын байр`);
  return { app, change };
}

it('loads 10,000 vacancies with 16 reads plus the changes', async () => {
  await renderWithIndex(10_000);
  expect(countReads()).toEqual({ shardCount: 16, vacancyCount: 1 });
});

it('reads nothing for a search, a filter or a sort', async () => {
  const { change } = await renderWithIndex(2);
  mockReadCollections.length = 0;
  typeQuery('зөөгч');
  fireEvent.press(screen.getByLabelText('Цагийн ажил'));
  await selectSort('Өндөр цалинтай');
  expect(listCardIds()).toEqual([change.id]);
  expect(countReads()).toEqual({ shardCount: 0, vacancyCount: 0 });
});

it('adds a new vacancy while the list is open', async () => {
  await renderWithIndex(2);
  typeQuery('жолооч');
  await createTestVacancy(buildCompany(), { id: 'driver', title: 'Жолооч' });
  await waitFor(() => expect(listCardIds()).toEqual(['driver']));
});

it('removes a vacancy that closes while the list is open', async () => {
  const { change } = await renderWithIndex(2);
  await firestore
    .doc(`vacancies/${change.id}`)
    .update({ status: 'closed', updatedAt: FieldValue.serverTimestamp() });
  await waitFor(() => expect(listCardIds()).toEqual(['indexed-0', 'indexed-1']));
});

it('reads only the new changes after a restart', async () => {
  const { app } = await renderWithIndex(2);
  mockReadCollections.length = 0;
  await app.restartApp({ link: 'jobs' });
  await createTestVacancy(buildCompany());
  await screen.findByText('4 ажлын байр');
  expect(countReads()).toEqual({ shardCount: 0, vacancyCount: 1 });
});

it('searches the stored index after an offline start', async () => {
  const { app, change } = await renderWithIndex(2);
  act(() => app.connectivityMonitor.setOnline(false));
  await app.restartApp({ link: 'jobs' });
  await screen.findByText('3 ажлын байр');
  typeQuery('zoogch');
  expect(listCardIds()).toEqual([change.id]);
});

it('downloads the index again when a stored shard is corrupt', async () => {
  const { app } = await renderWithIndex(2);
  const shardKey = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith('shard:3'));
  await AsyncStorage.setItem(shardKey, '"{"');
  mockReadCollections.length = 0;
  await app.restartApp({ link: 'jobs' });
  await screen.findByText('3 ажлын байр');
  expect(countReads().shardCount).toBe(16);
});
