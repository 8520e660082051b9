import { districtCodeSchema } from '@garaa/domain/common/locations';
import { EMPTY_FILTERS } from '@garaa/domain/jobs/filters';
import { buildNewAlert } from '@garaa/domain/jobs/jobAlert';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

const SAVED_PATH = 'users/owner/savedVacancies/barista';
const ALERT_PATH = 'users/owner/jobAlerts/0';
const ALERT = buildNewAlert(EMPTY_FILTERS, 'exact');

const getReference = (userId, path) => doc(getFirestoreAs(userId), path);

function createAlert(overrides = {}, path = 'users/owner/jobAlerts/19', userId = 'owner') {
  return setDoc(getReference(userId, path), {
    ...ALERT,
    createdAt: serverTimestamp(),
    ...overrides,
  });
}

beforeEach(() =>
  writeDocuments({
    'users/owner': buildUserDocument(),
    'users/other': buildUserDocument(),
    'users/suspended': buildUserDocument({ isSuspended: true }),
    'users/member': buildUserDocument({ role: 'employer', companyId: 'company' }),
    'vacancies/barista': { companyId: 'company', status: 'open' },
    'vacancies/cashier': { companyId: 'company', status: 'open' },
    'vacancyIndex/0': { payload: '{}' },
    [SAVED_PATH]: { savedAt: new Date() },
    [ALERT_PATH]: { ...ALERT, lastNotifiedAt: new Date(), createdAt: new Date() },
  }),
);

describe.each(['vacancies/barista', 'vacancyIndex/0'])('%s', (path) => {
  it('allows a signed-in user to read', () => assertSucceeds(getDoc(getReference('other', path))));

  it.each([null, 'suspended'])('denies a read by userId=%s', (userId) =>
    assertFails(getDoc(getReference(userId, path))),
  );

  it('denies every write, also to a company member', async () => {
    await assertFails(setDoc(getReference('member', `${path}1`), { companyId: 'company' }));
    await assertFails(updateDoc(getReference('member', path), { status: 'closed' }));
    await assertFails(deleteDoc(getReference('member', path)));
  });
});

describe.each([SAVED_PATH, ALERT_PATH])('%s', (path) => {
  it('allows its owner to read', () => assertSucceeds(getDoc(getReference('owner', path))));
  it('denies another user a read', () => assertFails(getDoc(getReference('other', path))));
  it('allows its owner to delete', () => assertSucceeds(deleteDoc(getReference('owner', path))));
  it('denies another user a delete', () => assertFails(deleteDoc(getReference('other', path))));
});

describe('saving a vacancy', () => {
  const saveVacancy = (userId, vacancyId, fields = {}) =>
    setDoc(getReference(userId, `users/owner/savedVacancies/${vacancyId}`), {
      savedAt: serverTimestamp(),
      ...fields,
    });

  it('allows the owner', () => assertSucceeds(saveVacancy('owner', 'cashier')));
  it('allows a retry', () => assertSucceeds(saveVacancy('owner', 'barista')));
  it('denies another user', () => assertFails(saveVacancy('other', 'cashier')));
  it('denies an unknown vacancy', () => assertFails(saveVacancy('owner', 'unknown')));
  it('denies an extra field', () => assertFails(saveVacancy('owner', 'cashier', { note: '' })));
  it('denies a client time', () =>
    assertFails(saveVacancy('owner', 'cashier', { savedAt: new Date(0) })));
});

describe('creating an alert', () => {
  it('allows the twentieth id', () => assertSucceeds(createAlert()));

  it('allows every filter at its largest', () => {
    const filters = {
      query: 'ж'.repeat(100),
      types: ['part_time', 'internship', 'full_time'],
      city: 'MN11',
      districts: districtCodeSchema.options,
      minSalary: 100_000_000,
      shifts: ['morning', 'afternoon', 'evening', 'night'],
      fitsFreeTime: true,
    };
    return assertSucceeds(createAlert(buildNewAlert(filters, 'twoEdits')));
  });

  it.each(['20', '00', 'first'])('denies the id %s', (alertId) =>
    assertFails(createAlert({}, `users/owner/jobAlerts/${alertId}`)),
  );

  it('denies another user', () => assertFails(createAlert({}, 'users/owner/jobAlerts/1', 'other')));

  it.each([
    ['query', 'ж'.repeat(101)],
    ['types', ['volunteer']],
    ['city', 'MN99'],
    ['districts', ['MN11']],
    ['minSalary', 1.5],
    ['shifts', 'evening'],
    ['fitsFreeTime', 1],
    ['matchLevel', 'any'],
    ['lookupKeys', Array(28).fill('key')],
    ['lookupKeys', ['k'.repeat(1001)]],
    ['lastNotifiedAt', new Date()],
    ['unknownField', true],
  ])('denies an invalid %s', (field, value) => assertFails(createAlert({ [field]: value })));
});

describe('updating an alert', () => {
  const updateAlert = (userId, changes) => updateDoc(getReference(userId, ALERT_PATH), changes);

  it('allows the owner to pause it', () => assertSucceeds(updateAlert('owner', { active: false })));
  it('denies another user', () => assertFails(updateAlert('other', { active: false })));
  it('denies resetting lastNotifiedAt', () =>
    assertFails(updateAlert('owner', { lastNotifiedAt: null })));
});
