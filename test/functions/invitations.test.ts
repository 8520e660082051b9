import {
  acceptInvitationContract,
  createInvitationContract,
  formatInvitationCode,
  revokeInvitationsContract,
} from '@garaa/domain/companies/invitation';
import { transferOwnershipContract } from '@garaa/domain/companies/team';
import { Timestamp } from 'firebase-admin/firestore';
import { listMembers, requireCompany } from '../../functions/companies/membership';
import { getCompanyReference, queryByCompany } from '../../functions/companies/references';
import { hashToId } from '../../functions/core/hash';
import { findUser, getUserReference } from '../../functions/users/users';
import { invokeCallable } from '../../src/api/core/callables';
import { getErrorCode } from '../../src/api/core/errors';
import { createTestEmployer, createTestMember, createTestOwner } from '../helpers/companyFactories';
import { expectErrorCode } from '../helpers/expectErrorCode';

const acceptCode = (user, code) =>
  invokeCallable(user.firebase, acceptInvitationContract, { code });
const getOutcome = (promise) => promise.then(() => 'accepted', getErrorCode);

let owner;
let company;
let code;
let invitee;

beforeEach(async () => {
  [{ owner, company }, invitee] = await Promise.all([createTestOwner(), createTestEmployer()]);
  ({ code } = await invokeCallable(owner.firebase, createInvitationContract, null));
});

const readInvitation = async () => (await queryByCompany('invitations', company.id).get()).docs[0];

it('stores neither the code nor its unkeyed hash', async () => {
  const invitation = await readInvitation();
  const storedText = JSON.stringify([invitation.id, invitation.data()]);
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(hashToId(code));
});

it('makes a member of an employer who pastes the code', async () => {
  await acceptCode(invitee, ` Код: ${formatInvitationCode(code)}\n`);
  expect((await findUser(invitee.id)).companyId).toBe(company.id);
  expect((await requireCompany(company.id)).memberCount).toBe(2);
});

it('tells the owner who joined', async () => {
  await acceptCode(invitee, code);
  const { docs } = await getUserReference(owner.id).collection('notifications').get();
  expect(docs.map((notification) => notification.data())).toMatchObject([
    { kind: 'team_joined', actorName: 'П.Ганбат' },
  ]);
});

it('admits one of two employers who race for a code', async () => {
  const employers = [invitee, await createTestEmployer()];
  const outcomes = await Promise.all(
    employers.map((employer) => getOutcome(acceptCode(employer, code))),
  );
  expect(outcomes.sort()).toEqual(['accepted', 'invitation_invalid']);
  expect(await listMembers(company.id)).toHaveLength(2);
});

it('refuses an expired code', async () => {
  await (await readInvitation()).ref.update({ expiresAt: Timestamp.fromMillis(1000) });
  await expectErrorCode(acceptCode(invitee, code), 'invitation_invalid');
});

it('refuses a revoked code', async () => {
  await invokeCallable(owner.firebase, revokeInvitationsContract, null);
  await expectErrorCode(acceptCode(invitee, code), 'invitation_invalid');
});

it('refuses the code of a former owner', async () => {
  const { id: userId } = await createTestMember(company);
  await invokeCallable(owner.firebase, transferOwnershipContract, { userId });
  await expectErrorCode(acceptCode(invitee, code), 'invitation_invalid');
});

it("refuses another company's member and keeps the code usable", async () => {
  await expectErrorCode(
    acceptCode((await createTestOwner()).owner, code),
    'company_already_joined',
  );
  await expect(acceptCode(invitee, code)).resolves.toEqual({ companyName: 'Өглөө Кофе' });
});

it('refuses a 31st member', async () => {
  await getCompanyReference(company.id).update({ memberCount: 30 });
  await expectErrorCode(acceptCode(invitee, code), 'team_full');
});

it('limits the rate of attempts', async () => {
  // 21 attempts exceed the limit of 10 even if they span two windows.
  const outcomes = await Promise.all(
    Array.from({ length: 21 }, () => getOutcome(acceptCode(invitee, '000000000000'))),
  );
  expect(outcomes).toContain('rate_limited');
});

it.each([createInvitationContract, revokeInvitationsContract])(
  '$name refuses a member who is not the owner',
  async (contract) => {
    const member = await createTestMember(company);
    await expectErrorCode(invokeCallable(member.firebase, contract, null), 'forbidden');
  },
);
