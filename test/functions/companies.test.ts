import {
  saveCompanyContract,
  setCompanyVerifiedContract,
} from '@garaa/domain/companies/companyInput';
import { toLocationInput } from '@garaa/domain/companies/locationInput';
import { buildMediaKey } from '@garaa/domain/media/media';
import { randomUUID } from 'node:crypto';
import { writeCompany } from '../../dev/seed/jobs/writeJobs';
import { companiesArea } from '../../functions/companies/area';
import { requireCompany } from '../../functions/companies/membership';
import { findMedia, storeMedia } from '../../functions/media/mediaStorage';
import { findUser, getUserReference } from '../../functions/users/users';
import { searchCompanies } from '../../src/api/companies/companies';
import { invokeCallable } from '../../src/api/core/callables';
import {
  createTestEmployer,
  createTestMember,
  createTestOwner,
  readVacancy,
} from '../helpers/companyFactories';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { buildCompany, createTestVacancy } from '../helpers/jobFactories';

const saveCompany = (user, company, overrides = {}) =>
  invokeCallable(user.firebase, saveCompanyContract, {
    ...company,
    companyId: company.id,
    location: toLocationInput(company),
    ...overrides,
  });
const buildNewCompany = (overrides = {}) => buildCompany({ id: randomUUID(), ...overrides });
const createLogoKey = (user) => buildMediaKey(user.id, 'logo', randomUUID());
const storeLogo = (logoKey) =>
  storeMedia(logoKey, null, { contentType: 'image/jpeg', variants: { full: Buffer.of(1) } });

describe('saveCompany', () => {
  it('makes the creator the owner and only member', async () => {
    const employer = await createTestEmployer();
    const company = buildNewCompany();
    await saveCompany(employer, company);
    expect(await requireCompany(company.id)).toMatchObject({
      ownerId: employer.id,
      memberCount: 1,
    });
    expect((await findUser(employer.id)).companyId).toBe(company.id);
  });

  it('accepts a retried creation', async () => {
    const employer = await createTestEmployer();
    const company = buildNewCompany();
    await saveCompany(employer, company);
    await expect(saveCompany(employer, company)).resolves.toBeNull();
  });

  it('ignores a verified mark in the input', async () => {
    const company = buildNewCompany({ isVerified: true });
    await saveCompany(await createTestEmployer(), company);
    expect((await requireCompany(company.id)).isVerified).toBe(false);
  });

  it('refuses a second company', async () => {
    const { owner } = await createTestOwner();
    await expectErrorCode(saveCompany(owner, buildNewCompany()), 'company_already_joined');
  });

  it("refuses another company's member", async () => {
    const [{ company }, { owner: outsider }] = await Promise.all([
      createTestOwner(),
      createTestOwner(),
    ]);
    await expectErrorCode(saveCompany(outsider, company), 'forbidden');
  });

  it("copies a member's edit to the vacancies and advances their updatedAt", async () => {
    const { company } = await createTestOwner();
    const vacancy = await createTestVacancy(company, { updatedAt: 1000 });
    await saveCompany(await createTestMember(company), company, { name: 'Үдэш Кофе' });
    const saved = await readVacancy(vacancy.id);
    expect(saved.company.name).toBe('Үдэш Кофе');
    expect(saved.updatedAt).toBeGreaterThan(1000);
  });

  it.each([
    [{ name: 'Төрийн банк' }, false],
    [{ name: ' Өглөө  Кофе ', description: 'Шинэ танилцуулга' }, true],
  ])('after the edit %j, isVerified is %p', async (edit, expectedMark) => {
    const { owner, company } = await createTestOwner({ isVerified: true });
    await saveCompany(owner, company, edit);
    expect((await requireCompany(company.id)).isVerified).toBe(expectedMark);
  });

  it("refuses another user's logo key", async () => {
    const { owner, company } = await createTestOwner();
    await expectErrorCode(
      saveCompany(owner, company, { logoKey: createLogoKey({ id: 'other' }) }),
      'forbidden',
    );
  });

  it.each([
    ['keeps', true],
    ['deletes', false],
  ])("%s a colleague's logo when isKept=%p", async (_verb, isKept) => {
    const logoKey = createLogoKey({ id: 'colleague' });
    await storeLogo(logoKey);
    const { owner, company } = await createTestOwner({ logoKey });
    await saveCompany(owner, company, { logoKey: isKept ? logoKey : createLogoKey(owner) });
    expect((await findMedia(logoKey)) !== null).toBe(isKept);
  });
});

it("deletes only those of a deleted account's logos that no company uses", async () => {
  const logoKeys = ['leaver', 'leaver', 'leaver2'].map((id) => createLogoKey({ id }));
  await Promise.all(logoKeys.map(storeLogo));
  await createTestOwner({ logoKey: logoKeys[0] });
  await companiesArea.deleteUserData({ userId: 'leaver', companyId: null });
  const storedLogos = await Promise.all(logoKeys.map(findMedia));
  expect(storedLogos.map(Boolean)).toEqual([true, false, true]);
});

describe('setCompanyVerified', () => {
  let editor;
  beforeAll(async () => {
    editor = await createTestUser({ role: 'editor' });
  });
  const setVerified = ({ id, name }, isVerified) =>
    invokeCallable(editor.firebase, setCompanyVerifiedContract, {
      companyId: id,
      name,
      isVerified,
    });

  it.each([true, false])("sets isVerified=%p on the company's vacancies", async (isVerified) => {
    const { company } = await createTestOwner({ isVerified: !isVerified });
    const vacancy = await createTestVacancy(company);
    await setVerified(company, isVerified);
    expect((await readVacancy(vacancy.id)).company.isVerified).toBe(isVerified);
  });

  it('notifies the owner once for a repeated request', async () => {
    const { owner, company } = await createTestOwner();
    await setVerified(company, true);
    await setVerified(company, true);
    const { docs } = await getUserReference(owner.id).collection('notifications').get();
    expect(docs.map((notification) => notification.get('kind'))).toEqual(['company_verified']);
  });

  it('refuses a name that the editor did not see', async () => {
    const { company } = await createTestOwner({ name: 'Төрийн банк' });
    await expectErrorCode(
      setVerified({ ...company, name: 'Өглөө Кофе' }, true),
      'company_name_changed',
    );
  });
});

describe('searchCompanies', () => {
  let student;
  beforeAll(async () => {
    student = await createTestUser();
    const branches = Array.from({ length: 21 }, (_, index) =>
      buildNewCompany({ name: `Хангай Салбар ${index}`, createdAt: 2000 }),
    );
    const others = [
      buildNewCompany({ name: 'Хангай Тур', createdAt: 3000 }),
      buildNewCompany({ name: 'Говь Ноос', memberCount: 0 }),
    ];
    await Promise.all([...branches, ...others].map(writeCompany));
  });

  it.each(['Хангай тур', 'TUR khangai', 'hangai tur'])('finds one company by %j', async (text) => {
    const { items } = await searchCompanies(student.firebase, text, null);
    expect(items.map(({ name }) => name)).toEqual(['Хангай Тур']);
  });

  it('pages through every match', async () => {
    const firstPage = await searchCompanies(student.firebase, 'hangai', null);
    const secondPage = await searchCompanies(student.firebase, 'hangai', firstPage.nextCursor);
    expect([firstPage.items.length, secondPage.items.length]).toEqual([20, 2]);
  });

  it('omits a company without members', async () => {
    expect((await searchCompanies(student.firebase, 'Говь', null)).items).toEqual([]);
  });
});
