import { formatDate } from '@garaa/domain/common/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { requireApplication } from '../../functions/applications/applications';
import { openApplication } from '../../src/api/applications/callables';
import { answerDialog } from '../helpers/answerDialog';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

async function setUp() {
  const [hiring, student] = await Promise.all([createHiringEmployer(), createTestUser()]);
  return { ...hiring, student, applicationId: `${hiring.vacancy.id}_${student.id}_1` };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function readStoredValues() {
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map((key) => AsyncStorage.getItem(key)))).join();
}

test('shows submitted and then viewed, with dates, once the employer opens the application', async () => {
  const { student, employer, vacancy, applicationId } = await setUp();
  await renderApp({ user: student, link: `jobs/${vacancy.id}/apply` });
  await pressButton('Илгээх');
  await pressButton('Миний анкетууд');
  await screen.findByTestId('application-card');

  await act(() => openApplication(employer.firebase, applicationId));

  await screen.findByText('Ажил олгогч үзсэн');
  const { createdAt, updatedAt } = await requireApplication(applicationId);
  const steps = within(screen.getByTestId('application-card')).getAllByText(
    /^(Илгээсэн|Ажил олгогч үзсэн|\d{4}\.\d\d\.\d\d)$/,
  );
  expect(steps.map((step) => step.props.children)).toEqual([
    'Илгээсэн',
    formatDate(createdAt),
    'Ажил олгогч үзсэн',
    formatDate(updatedAt),
  ]);
});

test('keeps the cover note when the connection drops, and sends it on a retry', async () => {
  const { student, employer, vacancy, applicationId } = await setUp();
  const { firebase } = await renderApp({ user: student, link: `jobs/${vacancy.id}/apply` });
  fireEvent.changeText(await screen.findByLabelText(/^Захидал/), 'Оройд чөлөөтэй');
  await screen.findByText('Таны CV хоосон байна');
  await disableNetwork(firebase.firestore);
  await pressButton('Илгээх');
  await screen.findByText(/^Сервертэй холбогдож чадсангүй/);

  await enableNetwork(firebase.firestore);
  await pressButton('Илгээх');

  await screen.findByText('Анкет илгээгдлээ');
  expect((await openApplication(employer.firebase, applicationId)).coverNote).toBe(
    'Оройд чөлөөтэй',
  );
});

test('offers to apply again after a confirmed withdrawal', async () => {
  const { student, vacancy } = await setUp();
  await createTestApplication(vacancy, student.user, { stage: 'viewed' });
  await renderApp({ user: student, link: 'applications' });

  await pressButton('Буцаан татах');
  await answerDialog('Буцаан татах');
  await pressButton('Дахин илгээх');

  expect(await screen.findByText(/таны 2 дахь анкет/)).toBeOnTheScreen();
});

test("stores no contact detail or cover note on the employer's phone", async () => {
  const { student, employer, vacancy, applicationId } = await setUp();
  await createTestApplication(vacancy, student.user, { coverNote: 'Оройд чөлөөтэй' });
  await renderApp({ user: employer, link: `console/applications/${applicationId}` });

  await screen.findByText('Оройд чөлөөтэй');
  await pressButton('Дараагийн шат');
  await pressButton('Хариу илгээх');
  // This later result is stored after the details would have been.
  await waitFor(async () => expect(await readStoredValues()).toContain('"stage":"shortlisted"'));

  expect(await readStoredValues()).not.toMatch(new RegExp(`Оройд чөлөөтэй|${student.email}`));
});
