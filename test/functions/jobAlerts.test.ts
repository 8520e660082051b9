import { EMPTY_FILTERS } from '@garaa/domain/jobs/filters';
import { ALERT_IDS, buildNewAlert } from '@garaa/domain/jobs/jobAlert';
import { EMPTY_AVAILABILITY } from '@garaa/domain/jobs/schedule';
import { randomInt } from 'node:crypto';
import { findCandidateAlerts } from '../../functions/jobs/findMatchingAlerts';
import { rebuildAlertLookupKeys } from '../../functions/jobs/rebuildAlertLookupKeys';
import { sendJobAlerts } from '../../functions/jobs/sendJobAlerts';
import { getAccountReference, getUserReference } from '../../functions/users/users';
import { createJobAlert, fetchJobAlerts } from '../../src/api/jobs/jobAlerts';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { buildCompany, buildVacancy, createTestVacancy } from '../helpers/jobFactories';

// The emulator's trigger also delivers each created vacancy, as one more duplicate of the event.
// Each test has its own company name, and its alerts search for it.
let companyName;

beforeEach(() => {
  companyName = `Компани ${randomInt(1e9, 1e10)}`;
});

async function createSubscriber(...alerts) {
  const user = await createTestUser();
  const reference = getUserReference(user.id);
  await reference.collection('devices').doc('token').set({ registeredAt: new Date() });
  for (const [index, { query = '', ...fields }] of alerts.entries()) {
    const filters = { ...EMPTY_FILTERS, ...fields, query: `${query} ${companyName}` };
    await reference
      .collection('jobAlerts')
      .doc(String(index))
      .set({ ...buildNewAlert(filters, 'exact'), createdAt: new Date(), ...fields });
  }
  return user;
}

async function createVacancy(overrides = {}) {
  return (await createTestVacancy(buildCompany({ name: companyName }), overrides)).id;
}

async function postVacancy(overrides = {}) {
  await sendJobAlerts(await createVacancy(overrides));
}

async function countDeliveries(user) {
  const { docs } = await getUserReference(user.id).collection('notifications').get();
  const pushes = docs.filter((notification) => notification.get('pendingTokens').length > 0);
  return { inboxCount: docs.length, pushCount: pushes.length };
}

const ONE_PUSH = { inboxCount: 1, pushCount: 1 };
const NOTHING = { inboxCount: 0, pushCount: 0 };

describe('matching', () => {
  it('matches a query typed in Latin letters', async () => {
    const user = await createSubscriber({ query: 'zuugch' });
    await postVacancy({ title: 'ЗӨӨГЧ' });
    expect(await countDeliveries(user)).toEqual(ONE_PUSH);
  });

  it('skips a vacancy under the minimum salary', async () => {
    const user = await createSubscriber({ minSalary: 3_000_000 });
    await postVacancy();
    expect(await countDeliveries(user)).toEqual(NOTHING);
  });

  it('skips a paused alert', async () => {
    const user = await createSubscriber({ active: false });
    await postVacancy();
    expect(await countDeliveries(user)).toEqual(NOTHING);
  });

  it('skips a vacancy that is closed when its event arrives', async () => {
    const user = await createSubscriber({});
    await postVacancy({ status: 'closed' });
    expect(await countDeliveries(user)).toEqual(NOTHING);
  });

  it("compares the schedule with the subscriber's free time", async () => {
    const user = await createSubscriber({ fitsFreeTime: true });
    await getAccountReference(user.id).update({
      availability: { ...EMPTY_AVAILABILITY, evening: ['sat'] },
    });
    await postVacancy({ weekdays: ['mon'] });
    await postVacancy({ weekdays: ['sat'] });
    expect(await countDeliveries(user)).toEqual(ONE_PUSH);
  });

  it('reads no alert for another type, district or word', async () => {
    const user = await createSubscriber(
      { types: ['internship'] },
      { districts: ['MN1110'] },
      { query: 'жолооч' },
      { query: 'бариста' },
    );
    const candidates = await findCandidateAlerts(buildVacancy({ company: { name: companyName } }));
    expect(candidates.get(user.id).map(({ id }) => id)).toEqual(['3']);
  });
});

describe('push limits', () => {
  it('sends one push for several alerts that match one vacancy', async () => {
    const user = await createSubscriber({}, { query: 'бариста' }, { types: ['part_time'] });
    await postVacancy();
    expect(await countDeliveries(user)).toEqual(ONE_PUSH);
  });

  it('sends one push for concurrent deliveries of one event', async () => {
    const user = await createSubscriber({});
    const vacancyId = await createVacancy();
    await Promise.all([sendJobAlerts(vacancyId), sendJobAlerts(vacancyId)]);
    expect(await countDeliveries(user)).toEqual(ONE_PUSH);
  });

  it('puts further matches within the hour in the inbox only, also when concurrent', async () => {
    const user = await createSubscriber({});
    await Promise.all([postVacancy(), postVacancy(), postVacancy()]);
    expect(await countDeliveries(user)).toEqual({ inboxCount: 3, pushCount: 1 });
  });

  it('pushes again after an hour', async () => {
    const user = await createSubscriber({ lastNotifiedAt: new Date(Date.now() - 3_601_000) });
    await postVacancy();
    expect(await countDeliveries(user)).toEqual(ONE_PUSH);
  });

  it('does not start a new hour for a replayed event', async () => {
    const user = await createSubscriber({});
    const vacancyId = await createVacancy();
    await sendJobAlerts(vacancyId);
    const alert = getUserReference(user.id).collection('jobAlerts').doc('0');
    await alert.update({ lastNotifiedAt: null });
    await sendJobAlerts(vacancyId);
    expect((await alert.get()).get('lastNotifiedAt')).toBeNull();
  });

  it('sends the push when an earlier delivery failed after claiming it', async () => {
    const user = await createSubscriber({
      lastNotifiedAt: new Date(),
      lastNotifiedVacancyId: 'claimed',
    });
    await postVacancy({ id: 'claimed' });
    expect(await countDeliveries(user)).toEqual(ONE_PUSH);
  });
});

describe('createJobAlert', () => {
  const filters = { ...EMPTY_FILTERS, query: 'Нисгэгч' };

  it('leaves one alert when it is repeated', async () => {
    const { firebase } = await createTestUser();
    await createJobAlert(firebase, filters, 'exact');
    await createJobAlert(firebase, filters, 'exact');
    expect(await fetchJobAlerts(firebase)).toHaveLength(1);
  });

  it('refuses the twenty-first alert', async () => {
    const { firebase } = await createSubscriber(...ALERT_IDS.map(() => ({ active: false })));
    await expectErrorCode(createJobAlert(firebase, filters, 'exact'), 'alert_limit_reached');
  });
});

it('notifies an alert that predates a synonym once its lookup keys are rebuilt', async () => {
  const user = await createSubscriber({ query: 'программист', lookupKeys: ['part_time:*:pro'] });
  await rebuildAlertLookupKeys();
  await postVacancy({ title: 'Хөгжүүлэгч', type: 'part_time' });
  expect(await countDeliveries(user)).toEqual(ONE_PUSH);
});
