import { getApplicationReference } from '../../functions/applications/applications';
import { onApplicationCreated } from '../../functions/applications/onApplicationCreated';
import { onAppliedVacancyUpdated } from '../../functions/applications/refreshCopies';
import { onMemberUpdated } from '../../functions/companies/onMemberUpdated';
import { getCompanyReference, getVacancyReference } from '../../functions/companies/references';
import { networkArea } from '../../functions/network/area';
import { getRegistrationsReference } from '../../functions/network/references';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { listNotificationKinds, readField } from '../helpers/communityFactories';
import { readVacancy } from '../helpers/companyFactories';
import { createTestUser } from '../helpers/createTestUser';

// A trigger that rejects is retried, so each of these must resolve.

function buildChange(before: object, changes: object) {
  return { before: { data: () => before }, after: { data: () => ({ ...before, ...changes }) } };
}

async function createApplicationToDeletedVacancy() {
  const { employer, vacancy } = await createHiringEmployer();
  await getVacancyReference(vacancy.id).delete();
  const application = await createTestApplication(vacancy, (await createTestUser()).user);
  return { employer, vacancy, application };
}

it('leaves the vacancies of a deleted company unchanged when a member is suspended', async () => {
  const { employer, company, vacancy } = await createHiringEmployer();
  await getCompanyReference(company.id).delete();
  const data = buildChange({ ...employer.user, companyId: company.id }, { isSuspended: true });

  await onMemberUpdated.run({ params: { userId: employer.id }, data });

  expect((await readVacancy(vacancy.id)).status).toBe('open');
});

it('notifies nobody of an application to a deleted vacancy', async () => {
  const { employer, application } = await createApplicationToDeletedVacancy();

  await onApplicationCreated.run({ params: { applicationId: application.id } });

  expect(await listNotificationKinds(employer.id)).toEqual([]);
});

it("keeps an application's copy of a vacancy that was edited and then deleted", async () => {
  const { vacancy, application } = await createApplicationToDeletedVacancy();
  const data = buildChange(vacancy, { title: 'Ахлах бариста' });

  await onAppliedVacancyUpdated.run({ params: { vacancyId: vacancy.id }, data });

  const reference = getApplicationReference(application.id);
  expect(await readField(reference, 'vacancy.title')).toBe(vacancy.title);
});

it("erases a deleted account's registration for a deleted event", async () => {
  const registration = getRegistrationsReference('deleted-user').doc('deleted-event');
  await registration.set({ eventId: registration.id, userId: 'deleted-user' });

  await networkArea.deleteUserData({ userId: 'deleted-user', companyId: null });

  expect((await registration.get()).exists).toBe(false);
});
