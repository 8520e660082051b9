import { roleSchema } from '@garaa/domain/users/user';
import { z } from 'zod';
import { AREAS } from '../../functions/areas';
import { invokeCallable } from '../../src/api/core/callables';
import { createTestClient } from '../helpers/createTestClient';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';

const callables = AREAS.flatMap((area) => area.callables).map(({ contract, roles }) => ({
  name: contract.name,
  contract,
  roles,
}));
const guardedCallables = callables.filter(({ roles }) => roles !== null);
const refusedRoles = guardedCallables.flatMap((callable) =>
  roleSchema.options
    .filter((role) => !callable.roles.includes(role))
    .map((role) => ({ ...callable, role })),
);

const usersByRole = {};
let signedOutClient;
let suspendedUser;

beforeAll(async () => {
  for (const role of roleSchema.options) usersByRole[role] = await createTestUser({ role });
  suspendedUser = await createTestUser({ isSuspended: true });
  signedOutClient = createTestClient();
});

const getAllowedClient = (roles) => usersByRole[roles?.[0] ?? 'student'].firebase;

/** The paths in a JSON Schema at which a string or a list of any size is accepted. */
function listUnboundedPaths(schema, path = 'input') {
  if (typeof schema !== 'object' || schema === null) return [];
  const isBoundedString = ['maxLength', 'enum', 'const', 'pattern'].some((key) => key in schema);
  const isUnbounded =
    (schema.type === 'string' && !isBoundedString) ||
    (schema.type === 'array' && !('maxItems' in schema));
  const nestedPaths = Object.entries(schema).flatMap(([key, value]) =>
    listUnboundedPaths(value, `${path}.${key}`),
  );
  return isUnbounded ? [path, ...nestedPaths] : nestedPaths;
}

it('gives each callable a unique name', () => {
  expect(new Set(callables.map(({ name }) => name)).size).toBe(callables.length);
});

it('refuses an unknown callable', async () => {
  await expectErrorCode(
    invokeCallable(signedOutClient, { name: 'unknown' }, null),
    'invalid_input',
  );
});

it.each(guardedCallables)('$name refuses a signed-out caller', async ({ contract }) => {
  await expectErrorCode(invokeCallable(signedOutClient, contract, {}), 'unauthenticated');
});

it.each(guardedCallables)('$name refuses a suspended user', async ({ contract }) => {
  await expectErrorCode(invokeCallable(suspendedUser.firebase, contract, {}), 'suspended');
});

it.each(refusedRoles)('$name refuses the role $role', async ({ contract, role }) => {
  await expectErrorCode(invokeCallable(usersByRole[role].firebase, contract, {}), 'forbidden');
});

it.each(callables)('$name refuses malformed input', async ({ contract, roles }) => {
  await expectErrorCode(invokeCallable(getAllowedClient(roles), contract, 42), 'invalid_input');
});

it.each(callables)('$name limits the size of every string and list', ({ contract }) => {
  const jsonSchema = z.toJSONSchema(contract.input, { io: 'input', unrepresentable: 'any' });
  expect(listUnboundedPaths(jsonSchema)).toEqual([]);
});
