import { requestSignInCode, signInWithCode } from '../../src/api/auth/auth';
import { createTestClient } from '../helpers/createTestClient';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { readSignInCode } from '../helpers/readSignInCode';

const REQUEST_ID = 'first-request';

async function createUsedCode() {
  const { id: userId, email } = await createTestUser();
  await requestSignInCode(createTestClient(), email);
  const code = await readSignInCode(email);
  await signInWithCode(createTestClient(), email, code, REQUEST_ID);
  return { userId, email, code, client: createTestClient() };
}

it('accepts a used code from a retry of the same request', async () => {
  const { userId, email, code, client } = await createUsedCode();
  await signInWithCode(client, email, code, REQUEST_ID);
  expect(client.auth.currentUser.uid).toBe(userId);
});

it.each(['other-request', undefined])('refuses a used code with requestId=%s', async (id) => {
  const { email, code, client } = await createUsedCode();
  await expectErrorCode(signInWithCode(client, email, code, id), 'code_expired');
});

it('refuses a retry with a wrong code', async () => {
  const { email, code, client } = await createUsedCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  await expectErrorCode(signInWithCode(client, email, wrongCode, REQUEST_ID), 'code_incorrect');
});

it('accepts the next code from another request', async () => {
  const { userId, email, client } = await createUsedCode();
  await requestSignInCode(client, email);
  await signInWithCode(client, email, await readSignInCode(email), 'other-request');
  expect(client.auth.currentUser.uid).toBe(userId);
});
