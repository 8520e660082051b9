import { fireEvent, screen } from '@testing-library/react-native';
import { getUserReference } from '../../functions/users/users';
import { createFirestorePushService } from '../../src/services/push/createFirestorePushService';
import { answerDialog } from '../helpers/answerDialog';
import { createTestUser } from '../helpers/createTestUser';
import { buildCompany, createTestVacancy } from '../helpers/jobFactories';
import { renderApp } from '../helpers/renderApp';
import { waitUntil } from '../helpers/waitUntil';

async function listDocuments(user, collectionId) {
  return (await getUserReference(user.id).collection(collectionId).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
}

async function subscribeToInternships() {
  const user = await createTestUser();
  const pushService = createFirestorePushService(user.firebase);
  const app = await renderApp({ user, link: 'jobs', services: { pushService } });
  fireEvent.press(await screen.findByLabelText('Дадлага'));
  fireEvent.press(screen.getByLabelText('Ажлын мэдэгдэл'));
  fireEvent.press(await screen.findByLabelText('Ажлын мэдэгдэл үүсгэх'));
  await screen.findByText('Шинэ зар хүлээж байна');
  await waitUntil(async () => expect(await listDocuments(user, 'devices')).toHaveLength(1));
  return { app, user };
}

it('pushes a new internship to the subscriber once', async () => {
  const { app, user } = await subscribeToInternships();

  await createTestVacancy(buildCompany(), { type: 'full_time' });
  await createTestVacancy(buildCompany(), {
    id: 'intern',
    type: 'internship',
    title: 'Дадлагажигч',
  });

  await waitUntil(async () =>
    expect(await listDocuments(user, 'notifications')).toMatchObject([{ pendingTokens: [] }]),
  );
  expect(app.localNotifier.shownMessages).toEqual([
    {
      id: 'job_alert_intern',
      title: 'Танд тохирох шинэ ажил',
      body: 'Дадлагажигч · Өглөө Кофе',
      link: 'jobs/intern',
    },
  ]);
});

it('pauses an alert', async () => {
  const { user } = await subscribeToInternships();
  fireEvent(screen.getByRole('switch'), 'valueChange', false);
  await screen.findByText('Түр зогсоосон');
  await waitUntil(async () =>
    expect(await listDocuments(user, 'jobAlerts')).toMatchObject([{ active: false }]),
  );
});

it('deletes an alert after a confirmation', async () => {
  const { user } = await subscribeToInternships();
  fireEvent.press(screen.getByLabelText('Дадлага: устгах'));
  await answerDialog('Устгах');
  await screen.findByText('Ажлын мэдэгдэл алга');
  expect(await listDocuments(user, 'jobAlerts')).toEqual([]);
});
