import { deleteAccountContract } from '@garaa/domain/auth/accountDeletion';
import { firestore } from '../../functions/core/admin';
import { hashToId } from '../../functions/core/hash';
import { suspendUser } from '../../functions/moderation/suspendUser';
import { findUser } from '../../functions/users/users';
import {
  completeOnboarding,
  deleteAccount,
  requestDeletionCode,
  requestSignInCode,
  signInWithCode,
} from '../../src/api/auth/auth';
import { invokeCallable } from '../../src/api/core/callables';
import { getErrorCode } from '../../src/api/core/errors';
import { createHiringEmployer } from '../helpers/applicationFactories';
import { createTestMember, createTestOwner } from '../helpers/companyFactories';
import { createTestClient } from '../helpers/createTestClient';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { createTestVacancy } from '../helpers/jobFactories';
import { readAllDocuments } from '../helpers/readAllDocuments';
import { readSignInCode } from '../helpers/readSignInCode';
import { waitUntil } from '../helpers/waitUntil';

async function requestCode({ firebase, email }) {
  await requestDeletionCode(firebase);
  return readSignInCode(email);
}

it('refuses a wrong code', async () => {
  const user = await createTestUser();
  const wrongCode = (await requestCode(user)) === '000000' ? '000001' : '000000';
  await expectErrorCode(deleteAccount(user.firebase, wrongCode), 'code_incorrect');
});

it('refuses a sign-in code', async () => {
  const { firebase, email } = await createTestUser();
  await requestSignInCode(firebase, email);
  await expectErrorCode(deleteAccount(firebase, await readSignInCode(email)), 'code_incorrect');
});

it('signs nobody in with a deletion code', async () => {
  const user = await createTestUser();
  const code = await requestCode(user);
  await expectErrorCode(signInWithCode(createTestClient(), user.email, code), 'code_incorrect');
});

it('limits the codes mailed to one user', async () => {
  const { firebase } = await createTestUser();
  const results = [];
  // More than two windows' allowance, so that a window boundary cannot hide the limit.
  for (let index = 0; index < 13; index += 1) {
    results.push(await requestDeletionCode(firebase).catch(getErrorCode));
  }
  expect(results).toContain('rate_limited');
});

it('mails no code to an owner with an open vacancy', async () => {
  const { employer } = await createHiringEmployer();
  await expectErrorCode(requestDeletionCode(employer.firebase), 'company_ownership_held');
});

it('refuses an owner who posted a vacancy after receiving the code', async () => {
  const { owner, company } = await createTestOwner();
  const code = await requestCode(owner);
  await createTestVacancy(company);
  await expectErrorCode(deleteAccount(owner.firebase, code), 'company_ownership_held');
});

it('deletes a member whose company has an open vacancy', async () => {
  const member = await createTestMember((await createHiringEmployer()).company);
  await deleteAccount(member.firebase, await requestCode(member));
  expect(await findUser(member.id)).toBeNull();
});

it('lets no remaining session create the account again', async () => {
  const user = await createTestUser();
  await invokeCallable(user.firebase, deleteAccountContract, { code: await requestCode(user) });
  const onboarding = { role: 'student', displayName: 'Г.Ану', city: 'MN11', hasConsented: true };
  await expectErrorCode(completeOnboarding(user.firebase, onboarding), 'unauthenticated');
});

it('gives the address a new user id at its next sign-in', async () => {
  const user = await createTestUser();
  await deleteAccount(user.firebase, await requestCode(user));
  await requestSignInCode(user.firebase, user.email);
  await signInWithCode(user.firebase, user.email, await readSignInCode(user.email));
  expect(user.firebase.auth.currentUser.uid).not.toBe(user.id);
});

describe('a suspended account', () => {
  async function deleteSuspendedUser(fields = {}) {
    const user = await createTestUser(fields);
    await suspendUser(user.id, 'spam');
    await deleteAccount(user.firebase, await requestCode(user));
    return user;
  }

  it('is deleted by its user', async () => {
    const { id } = await deleteSuspendedUser();
    expect(await findUser(id)).toBeNull();
  });

  it('is deleted by an owner whose vacancy the suspension closed', async () => {
    const { employer } = await createHiringEmployer();
    await suspendUser(employer.id, 'scam');
    await deleteAccount(employer.firebase, await waitUntil(() => requestCode(employer)));
    expect(await findUser(employer.id)).toBeNull();
  });

  it('stops its address from starting a new account', async () => {
    const { firebase, email } = await deleteSuspendedUser();
    await requestSignInCode(firebase, email);
    await expectErrorCode(
      signInWithCode(firebase, email, await readSignInCode(email)),
      'suspended',
    );
  });

  it('leaves no id, name, address or unkeyed hash of the address', async () => {
    const { id, email, user } = await deleteSuspendedUser({ displayName: 'Ц.Түдэв' });
    await waitUntil(async () => !(await firestore.doc(`accountDeletions/${id}`).get()).exists);
    const traces = [id, user.displayName, email, hashToId(email)];
    const documents = await readAllDocuments();
    expect(documents.filter(({ json }) => traces.some((trace) => json.includes(trace)))).toEqual(
      [],
    );
  });
});
