import { toEditValues, vacancyFormSchema } from '@garaa/domain/companies/vacancyForm';
import { reopenVacancyContract, saveVacancyContract } from '@garaa/domain/companies/vacancyInput';
import { randomUUID } from 'node:crypto';
import { queryByCompany } from '../../functions/companies/references';
import { setVacancyStatus } from '../../functions/companies/setVacancyStatus';
import { fetchVacancyCounts } from '../../src/api/companies/vacancies';
import { invokeCallable } from '../../src/api/core/callables';
import {
  createTestEmployer,
  createTestMember,
  createTestOwner,
  readVacancy,
} from '../helpers/companyFactories';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { buildVacancy, createTestVacancy } from '../helpers/jobFactories';

const PAST_DAY = '2020-01-31';
const FUTURE_DAY = '2099-01-31';

let owner;
let company;
let outsider;

beforeAll(async () => {
  ({ owner, company } = await createTestOwner());
  outsider = (await createTestOwner()).owner;
});

const buildNewVacancy = (overrides = {}) =>
  buildVacancy({ id: randomUUID(), contactUserId: owner.id, ...overrides });
const saveVacancy = (user, vacancy) =>
  invokeCallable(
    user.firebase,
    saveVacancyContract,
    vacancyFormSchema.parse(toEditValues(vacancy)),
  );
const reopenVacancy = (user, { id }, deadline = null) =>
  invokeCallable(user.firebase, reopenVacancyContract, { vacancyId: id, deadline });

async function createModeratedVacancy() {
  const vacancy = await createTestVacancy(company);
  await setVacancyStatus(vacancy.id, 'closed', { isClosedByModerator: true });
  return vacancy;
}

describe('saveVacancy', () => {
  it.each(['part_time', 'internship', 'full_time'])('publishes a %s vacancy', async (type) => {
    const vacancy = buildNewVacancy({ type });
    await saveVacancy(owner, vacancy);
    expect(await readVacancy(vacancy.id)).toMatchObject({
      type,
      status: 'open',
      companyId: company.id,
      company: { name: 'Өглөө Кофе' },
    });
  });

  it('makes one vacancy of concurrent retries', async () => {
    const other = await createTestOwner();
    const vacancy = buildNewVacancy({ contactUserId: other.owner.id });
    await Promise.all([saveVacancy(other.owner, vacancy), saveVacancy(other.owner, vacancy)]);
    expect((await queryByCompany('vacancies', other.company.id).get()).size).toBe(1);
  });

  it('ends the deadline at midnight in Ulaanbaatar', async () => {
    const vacancy = buildNewVacancy({ deadline: FUTURE_DAY });
    await saveVacancy(owner, vacancy);
    expect((await readVacancy(vacancy.id)).deadlineEndsAt).toBe(
      Date.parse('2099-02-01T00:00:00+08:00'),
    );
  });

  it('names a colleague as the contact', async () => {
    const vacancy = buildNewVacancy({ contactUserId: (await createTestMember(company)).id });
    await saveVacancy(owner, vacancy);
    expect((await readVacancy(vacancy.id)).contactName).toBe('Б.Түвшин');
  });

  it('edits a closed, expired vacancy without reopening or redating it', async () => {
    const vacancy = await createTestVacancy(company, {
      status: 'closed',
      deadline: PAST_DAY,
      createdAt: 1000,
    });
    await saveVacancy(owner, { ...vacancy, title: 'Зөөгч' });
    expect(await readVacancy(vacancy.id)).toMatchObject({
      title: 'Зөөгч',
      status: 'closed',
      createdAt: 1000,
    });
  });

  it('refuses a new deadline in the past', () =>
    expectErrorCode(
      saveVacancy(owner, buildNewVacancy({ deadline: PAST_DAY })),
      'deadline_in_past',
    ));

  it('refuses a contact from another company', () =>
    expectErrorCode(
      saveVacancy(owner, buildNewVacancy({ contactUserId: outsider.id })),
      'member_unavailable',
    ));

  it('refuses an employer without a company', async () => {
    await expectErrorCode(saveVacancy(await createTestEmployer(), buildNewVacancy()), 'forbidden');
  });

  it("refuses another company's member", async () => {
    const vacancy = await createTestVacancy(company);
    await expectErrorCode(
      saveVacancy(outsider, { ...vacancy, contactUserId: outsider.id }),
      'forbidden',
    );
  });

  it('refuses a vacancy that a moderator closed', async () => {
    await expectErrorCode(
      saveVacancy(owner, await createModeratedVacancy()),
      'vacancy_closed_by_moderator',
    );
  });
});

describe('reopenVacancy', () => {
  const createClosedVacancy = () =>
    createTestVacancy(company, { status: 'closed', deadline: PAST_DAY, updatedAt: 1000 });

  it('opens the vacancy until the new deadline, as a change that phones receive', async () => {
    const vacancy = await createClosedVacancy();
    await reopenVacancy(owner, vacancy, FUTURE_DAY);
    const reopened = await readVacancy(vacancy.id);
    expect(reopened).toMatchObject({ status: 'open', deadline: '2099-01-31' });
    expect(reopened.updatedAt).toBeGreaterThan(1000);
  });

  it('refuses to keep a deadline that has passed', async () => {
    await expectErrorCode(
      reopenVacancy(owner, await createClosedVacancy(), PAST_DAY),
      'deadline_in_past',
    );
  });

  it("refuses another company's member", async () => {
    await expectErrorCode(reopenVacancy(outsider, await createClosedVacancy()), 'forbidden');
  });

  it('refuses a vacancy that a moderator closed, even after the company closes it too', async () => {
    const vacancy = await createModeratedVacancy();
    await setVacancyStatus(vacancy.id, 'closed');
    await expectErrorCode(reopenVacancy(owner, vacancy), 'vacancy_closed_by_moderator');
  });
});

it("counts a company's open, closed and expired vacancies", async () => {
  const other = await createTestOwner();
  const variations = [
    {},
    { deadline: FUTURE_DAY },
    { deadline: PAST_DAY },
    { status: 'closed', deadline: PAST_DAY },
  ];
  await Promise.all(variations.map((variation) => createTestVacancy(other.company, variation)));
  expect(await fetchVacancyCounts(owner.firebase, other.company.id)).toEqual({
    open: 3,
    closed: 1,
    expired: 1,
  });
});
