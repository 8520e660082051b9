import { onboardingSchema } from '@garaa/domain/auth/onboarding';
import { HOUR_MS } from '@garaa/domain/common/dates';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getIdentityReference } from '../../functions/auth/identities';
import { requestSignInCode as requestSignInCodeCallable } from '../../functions/auth/requestSignInCode';
import { auth, firestore } from '../../functions/core/admin';
import { hashToId } from '../../functions/core/hash';
import { createAccount } from '../../functions/users/createAccount';
import { findUser } from '../../functions/users/users';
import { completeOnboarding, requestSignInCode, signInWithCode } from '../../src/api/auth/auth';
import { getErrorCode } from '../../src/api/core/errors';
import { createTestClient } from '../helpers/createTestClient';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { readSignInCode } from '../helpers/readSignInCode';

const ONBOARDING = onboardingSchema.parse({
  role: 'student',
  displayName: 'Г.Ану',
  city: 'MN11',
  hasConsented: true,
});

async function requestCode(email = `${randomUUID()}@garaa.test`) {
  const client = createTestClient();
  await requestSignInCode(client, email);
  const code = await readSignInCode(email);
  return { client, email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function signInNewAddress() {
  const { client, email, code } = await requestCode();
  await signInWithCode(client, email, code);
  return { client, email, userId: client.auth.currentUser.uid };
}

const getCodeReference = (email) => firestore.doc(`emailCodes/${hashToId(email)}`);

describe('sign-in by code', () => {
  it('opens the same account for an untidy address and a spaced code', async () => {
    const user = await createTestUser({ email: 'anu@garaa.test' });
    const client = createTestClient();
    await requestSignInCode(client, ' Anu@Garaa.TEST ');
    const code = await readSignInCode(user.email);
    await signInWithCode(client, 'ANU@garaa.test', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(client.auth.currentUser.uid).toBe(user.id);
  });

  it('refuses a wrong code', async () => {
    const { client, email, wrongCode } = await requestCode();
    await expectErrorCode(signInWithCode(client, email, wrongCode), 'code_incorrect');
  });

  it('accepts a code once', async () => {
    const { client, email, code } = await requestCode();
    await signInWithCode(client, email, code);
    await expectErrorCode(signInWithCode(createTestClient(), email, code), 'code_expired');
  });

  it('refuses an expired code', async () => {
    const { client, email, code } = await requestCode();
    await getCodeReference(email).update({ codeExpiresAt: Timestamp.now() });
    await expectErrorCode(signInWithCode(client, email, code), 'code_expired');
  });

  it('does not store the code itself', async () => {
    const { email, code } = await requestCode();
    expect(Object.values((await getCodeReference(email).get()).data())).not.toContain(code);
  });

  it('checks at most 5 of 20 concurrent wrong codes', async () => {
    const { client, email, wrongCode } = await requestCode();
    const errorCodes = await Promise.all(
      Array.from({ length: 20 }, () =>
        signInWithCode(client, email, wrongCode).catch(getErrorCode),
      ),
    );
    expect(errorCodes.filter((code) => code === 'code_incorrect')).toHaveLength(5);
  });

  it('locks an address after 10 failures, even for the right new code', async () => {
    const email = `${randomUUID()}@garaa.test`;
    await getCodeReference(email).set({ failureTimes: Array(10).fill(Date.now()) });
    const { client, code } = await requestCode(email);
    await expectErrorCode(signInWithCode(client, email, code), 'sign_in_locked');
  });

  it('keeps a suspension after the Auth user is deleted', async () => {
    const user = await createTestUser({ isSuspended: true });
    await auth.deleteUser(user.id);
    const { client, code } = await requestCode(user.email);
    await signInWithCode(client, user.email, code);
    expect((await findUser(client.auth.currentUser.uid)).isSuspended).toBe(true);
  });

  it('limits the codes mailed to one address', async () => {
    const client = createTestClient();
    const results = [];
    // More than two windows' allowance, so that a window boundary cannot hide the limit.
    for (let index = 0; index < 13; index += 1) {
      results.push(await requestSignInCode(client, 'limit@garaa.test').catch(getErrorCode));
    }
    expect(results).toContain('rate_limited');
  });

  it('refuses the 201st code in an hour for one IP address', async () => {
    const ipAddress = '192.0.2.1';
    const requestFromIpAddress = () =>
      requestSignInCodeCallable.invoke(
        { email: `${randomUUID()}@garaa.test` },
        { userId: null, ipAddress },
      );
    // A fixed clock keeps every request in one window.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const windowId = hashToId(`requestSignInCode:${ipAddress}:${Math.floor(Date.now() / HOUR_MS)}`);
    await firestore.doc(`rateLimits/${windowId}`).set({ count: 199 });
    await requestFromIpAddress();
    await expectErrorCode(requestFromIpAddress(), 'rate_limited');
    clock.mockRestore();
  });
});

describe('onboarding', () => {
  it('creates a student who is visible to connections only', async () => {
    const { client, userId } = await signInNewAddress();
    await completeOnboarding(client, ONBOARDING);
    expect(await findUser(userId)).toMatchObject({
      role: 'student',
      displayName: 'Г.Ану',
      visibility: 'connections',
    });
  });

  it('creates an empty CV and records the consent', async () => {
    const { client, userId } = await signInNewAddress();
    await completeOnboarding(client, ONBOARDING);
    const [cv, account] = await firestore.getAll(
      firestore.doc(`cvs/${userId}`),
      firestore.doc(`users/${userId}/private/account`),
    );
    expect([cv.get('userId'), account.get('consent.policyVersion')]).toEqual([
      userId,
      '2027-01-10',
    ]);
  });

  it('keeps the first role in the claim when repeated with another', async () => {
    const { client } = await signInNewAddress();
    await completeOnboarding(client, ONBOARDING);
    await completeOnboarding(client, { ...ONBOARDING, role: 'employer' });
    expect((await client.auth.currentUser.getIdTokenResult(true)).claims.role).toBe('student');
  });

  it('creates no user whose role claim could not be set', async () => {
    const id = randomUUID();
    jest.spyOn(auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('Auth unavailable'));
    const creation = createAccount({ ...ONBOARDING, id, email: `${id}@garaa.test` });
    await expect(creation).rejects.toThrow('Auth unavailable');
    expect(await findUser(id)).toBeNull();
  });

  it('ends the expiry of a newly verified address', async () => {
    const { client, email } = await signInNewAddress();
    const readExpiry = async () => (await getIdentityReference(email).get()).get('expiresAt');
    expect(await readExpiry()).toBeInstanceOf(Timestamp);
    await completeOnboarding(client, ONBOARDING);
    expect(await readExpiry()).toBeUndefined();
  });

  it('refuses the editor role', async () => {
    const { client } = await signInNewAddress();
    await expectErrorCode(
      completeOnboarding(client, { ...ONBOARDING, role: 'editor' }),
      'invalid_input',
    );
  });

  it('refuses a user who has not consented', async () => {
    const { client } = await signInNewAddress();
    await expectErrorCode(
      completeOnboarding(client, { ...ONBOARDING, hasConsented: false }),
      'consent_required',
    );
  });

  it('refuses a signed-out caller', async () => {
    await expectErrorCode(completeOnboarding(createTestClient(), ONBOARDING), 'unauthenticated');
  });
});
