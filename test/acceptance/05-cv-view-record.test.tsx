import { formatDate } from '@garaa/domain/common/dates';
import { screen } from '@testing-library/react-native';
import { saveCvEntry } from '../../src/api/profile/cv';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { buildCvEntry } from '../helpers/buildCvEntry';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

it('lists a company once after its employer opens the CV twice in one day', async () => {
  const { employer, company, vacancy } = await createHiringEmployer();
  const student = await createTestUser({ visibility: 'private' });
  await saveCvEntry(student.firebase, buildCvEntry({ title: 'Ахлах кассчин' }));
  const application = await createTestApplication(vacancy, student.user);

  const link = `console/applications/${application.id}`;
  const employerApp = await renderApp({ user: employer, link });
  await screen.findByText('Ахлах кассчин');
  await employerApp.restartApp({ link });
  await screen.findByText('Ахлах кассчин');
  screen.unmount();

  await renderApp({ user: student, link: 'cv/views' });
  const rows = await screen.findAllByRole('button', { name: company.name });
  expect(rows).toHaveLength(1);
  expect(rows[0]).toHaveTextContent(formatDate(Date.now()), { exact: false });
});
