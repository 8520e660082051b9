import { openApplicationContract } from '@garaa/domain/applications/contracts';
import { createInvitationContract } from '@garaa/domain/companies/invitation';
import {
  getTeamContract,
  leaveCompanyContract,
  removeMemberContract,
  transferOwnershipContract,
} from '@garaa/domain/companies/team';
import { doc, getDoc } from 'firebase/firestore';
import { deleteMembership } from '../../functions/companies/deleteMembership';
import { requireCompany } from '../../functions/companies/membership';
import { queryByCompany } from '../../functions/companies/references';
import { suspendUser } from '../../functions/moderation/suspendUser';
import { findUser, getUserReference } from '../../functions/users/users';
import { invokeCallable } from '../../src/api/core/callables';
import { createTestApplication } from '../helpers/applicationFactories';
import { createTestMember, createTestOwner, readVacancy } from '../helpers/companyFactories';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { createTestVacancy } from '../helpers/jobFactories';
import { waitUntil } from '../helpers/waitUntil';

const removeMember = (user, { id }) =>
  invokeCallable(user.firebase, removeMemberContract, { userId: id });
const transferOwnership = (user, { id }) =>
  invokeCallable(user.firebase, transferOwnershipContract, { userId: id });
const leaveCompany = (user) => invokeCallable(user.firebase, leaveCompanyContract, null);
const getTeam = (user, { id }) => invokeCallable(user.firebase, getTeamContract, { companyId: id });
const waitForVacancy = ({ id }, expectedFields) =>
  waitUntil(async () => expect(await readVacancy(id)).toMatchObject(expectedFields));

async function deleteAccount(user, company) {
  await getUserReference(user.id).delete();
  await deleteMembership({ userId: user.id, companyId: company.id });
}

describe('a company with an owner and a member', () => {
  let owner;
  let company;
  let member;
  let outsider;

  beforeAll(async () => {
    outsider = (await createTestOwner()).owner;
  });

  beforeEach(async () => {
    ({ owner, company } = await createTestOwner());
    member = await createTestMember(company);
  });

  const createMemberVacancy = () =>
    createTestVacancy(company, { contactUserId: member.id, contactName: 'Б.Түвшин' });

  it('lists the owner first, also when their profile is private', async () => {
    await getUserReference(owner.id).update({ visibility: 'private' });
    const { members } = await getTeam(member, company);
    expect(members.map(({ displayName }) => displayName)).toEqual(['Д.Сараа', 'Б.Түвшин']);
  });

  it("hides the team from another company's member", () =>
    expectErrorCode(getTeam(outsider, company), 'forbidden'));

  it("ends a removed member's access to applicants on the next request", async () => {
    const student = await createTestUser();
    const { id: applicationId } = await createTestApplication(
      await createMemberVacancy(),
      student.user,
    );
    const readApplication = () =>
      getDoc(doc(member.firebase.firestore, 'applications', applicationId));
    await readApplication();

    await removeMember(owner, member);

    await expectErrorCode(readApplication(), 'forbidden');
    await expectErrorCode(
      invokeCallable(member.firebase, openApplicationContract, { applicationId }),
      'forbidden',
    );
  });

  it("passes a removed member's vacancies to the owner", async () => {
    const vacancy = await createMemberVacancy();
    await removeMember(owner, member);
    await waitForVacancy(vacancy, { contactUserId: owner.id, contactName: 'Д.Сараа' });
  });

  it("copies a contact's new name to their vacancies", async () => {
    const vacancy = await createMemberVacancy();
    await getUserReference(member.id).update({ displayName: 'Б.Түвшинбаяр' });
    await waitForVacancy(vacancy, { contactUserId: member.id, contactName: 'Б.Түвшинбаяр' });
  });

  it("passes a suspended owner's company and vacancies to the member", async () => {
    const vacancy = await createTestVacancy(company);
    await suspendUser(owner.id, 'other');
    await waitForVacancy(vacancy, { contactUserId: member.id, status: 'open' });
    expect((await requireCompany(company.id)).ownerId).toBe(member.id);
  });

  it('lets a member leave', async () => {
    await leaveCompany(member);
    expect((await findUser(member.id)).companyId).toBeNull();
    expect((await requireCompany(company.id)).memberCount).toBe(1);
  });

  it('lets the owner leave after a transfer', async () => {
    await transferOwnership(owner, member);
    await leaveCompany(owner);
    expect(await requireCompany(company.id)).toMatchObject({ ownerId: member.id, memberCount: 1 });
  });

  it('keeps an owner in the team when a transfer races the departure of its recipient', async () => {
    await Promise.allSettled([transferOwnership(owner, member), leaveCompany(member)]);
    const { ownerId } = await requireCompany(company.id);
    expect((await findUser(ownerId)).companyId).toBe(company.id);
  });

  it("refuses the owner's departure", () =>
    expectErrorCode(leaveCompany(owner), 'owner_cannot_leave'));

  it("refuses the owner's own removal", () =>
    expectErrorCode(removeMember(owner, owner), 'owner_cannot_leave'));

  describe.each([
    ['removeMember', removeMember],
    ['transferOwnership', transferOwnership],
  ])('%s', (_name, changeTeam) => {
    it('refuses a member who is not the owner', () =>
      expectErrorCode(changeTeam(member, member), 'forbidden'));

    it("refuses another company's owner", () =>
      expectErrorCode(changeTeam(outsider, member), 'member_unavailable'));
  });

  it("passes a deleted owner's company and vacancies to the member", async () => {
    const vacancy = await createTestVacancy(company, { status: 'closed' });
    await deleteAccount(owner, company);
    expect(await requireCompany(company.id)).toMatchObject({ ownerId: member.id, memberCount: 1 });
    expect(await readVacancy(vacancy.id)).toMatchObject({
      contactUserId: member.id,
      contactName: 'Б.Түвшин',
    });
  });

  it('counts a deleted member once when the deletion repeats', async () => {
    await deleteAccount(member, company);
    await deleteAccount(member, company);
    expect(await requireCompany(company.id)).toMatchObject({ ownerId: owner.id, memberCount: 1 });
  });
});

describe('a company with one member', () => {
  it('refuses their departure while a vacancy is open', async () => {
    const { owner, company } = await createTestOwner();
    await createTestVacancy(company);
    await expectErrorCode(leaveCompany(owner), 'company_has_open_vacancies');
  });

  it('loses its verified mark when they leave', async () => {
    const { owner, company } = await createTestOwner({ isVerified: true });
    await leaveCompany(owner);
    expect(await requireCompany(company.id)).toMatchObject({ memberCount: 0, isVerified: false });
  });

  it('has its vacancies closed when they are suspended', async () => {
    const { owner, company } = await createTestOwner();
    const vacancy = await createTestVacancy(company);
    await suspendUser(owner.id, 'other');
    await waitForVacancy(vacancy, { status: 'closed' });
  });

  it('has its invitations revoked when they are suspended', async () => {
    const { owner, company } = await createTestOwner();
    await invokeCallable(owner.firebase, createInvitationContract, null);
    await suspendUser(owner.id, 'other');
    await waitUntil(async () =>
      expect((await queryByCompany('invitations', company.id).get()).size).toBe(0),
    );
  });

  it('keeps no name and no open vacancy of a deleted account', async () => {
    const { owner, company } = await createTestOwner();
    const vacancy = await createTestVacancy(company);
    await deleteAccount(owner, company);
    expect(await readVacancy(vacancy.id)).toMatchObject({ contactName: '', status: 'closed' });
  });
});
