import { HOUR_MS } from '@garaa/domain/common/dates';
import { roleSchema } from '@garaa/domain/users/user';
import { z } from 'zod';
import { AREAS } from '../../functions/areas';
import { defineCallable } from '../../functions/core/callable';
import { invokeCallable } from '../../src/api/core/callables';
import { buildOversizedInput } from '../helpers/buildOversizedInput';
import { createTestClient } from '../helpers/createTestClient';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';

const callables = AREAS.flatMap((area) => area.callables).map((callable) => ({
  ...callable,
  name: callable.contract.name,
  jsonSchema: z.toJSONSchema(callable.contract.input, { io: 'input', unrepresentable: 'any' }),
}));
const callablesWithText = callables.filter(({ jsonSchema }) => jsonSchema.type !== 'null');
const guardedCallables = callables.filter(({ roles }) => roles !== null);
const activeOnlyCallables = guardedCallables.filter(({ allowsSuspended }) => !allowsSuspended);
const refusedRoles = guardedCallables.flatMap((callable) =>
  roleSchema.options
    .filter((role) => !callable.roles.includes(role))
    .map((role) => ({ ...callable, role })),
);

// Those that mail a code are limited by address, and `startConversation` by a daily count.
const NOTIFYING_OR_UPLOADING_NAMES = [
  'acceptInvitation',
  'answerConnection',
  'cancelEvent',
  'changeStage',
  'closeVacancy',
  'createReport',
  'decideCourseAccess',
  'openApplication',
  'recordProfileCvView',
  'removeMember',
  'requestConnection',
  'resolveReport',
  'saveEvent',
  'saveVacancy',
  'setCompanyVerified',
  'transferOwnership',
  'withdrawApplication',
];

const RESTRICTED_NAMES_BY_ROLE = {
  editor: [
    'cancelEvent',
    'decideCourseAccess',
    'deleteClub',
    'getEditableTest',
    'liftSuspension',
    'moveOutlineItem',
    'publishOutlineItem',
    'resolveReport',
    'saveChapter',
    'saveClub',
    'saveCourse',
    'saveEvent',
    'saveLesson',
    'saveTest',
    'setCompanyVerified',
  ],
  employer: [
    'acceptInvitation',
    'changeStage',
    'closeVacancy',
    'createInvitation',
    'getTeam',
    'leaveCompany',
    'openApplication',
    'recordProfileCvView',
    'removeMember',
    'reopenVacancy',
    'revokeInvitations',
    'saveCompany',
    'saveVacancy',
    'transferOwnership',
  ],
};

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

it('opens only account deletion to a suspended user', () => {
  const names = callables.filter(({ allowsSuspended }) => allowsSuspended).map(({ name }) => name);
  expect(names).toEqual(['requestDeletionCode', 'deleteAccount']);
});

it.each(activeOnlyCallables)('$name refuses a suspended user', async ({ contract }) => {
  await expectErrorCode(invokeCallable(suspendedUser.firebase, contract, {}), 'suspended');
});

it.each(Object.entries(RESTRICTED_NAMES_BY_ROLE))(
  'keeps the callables of role=%s from other roles',
  (role, expectedNames) => {
    const names = callables.filter(({ roles }) => roles?.join() === role).map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(expectedNames));
  },
);

it.each(refusedRoles)('$name refuses the role $role', async ({ contract, role }) => {
  await expectErrorCode(invokeCallable(usersByRole[role].firebase, contract, {}), 'forbidden');
});

it.each(callables)('$name refuses malformed input', async ({ contract, roles }) => {
  await expectErrorCode(invokeCallable(getAllowedClient(roles), contract, 42), 'invalid_input');
});

it.each(callables)('$name limits the size of every string and list', ({ jsonSchema }) => {
  expect(listUnboundedPaths(jsonSchema)).toEqual([]);
});

it.each(callablesWithText)(
  '$name refuses an oversized value',
  async ({ contract, roles, jsonSchema }) => {
    const call = invokeCallable(getAllowedClient(roles), contract, buildOversizedInput(jsonSchema));
    await expect(call).rejects.toMatchObject({
      details: { code: 'invalid_input' },
      message: expect.stringMatching(/Too big|must match pattern/),
    });
  },
);

it('gives a rate limit to every callable that notifies someone or stores a photo', () => {
  const limitedNames = callables.filter(({ rateLimit }) => rateLimit).map(({ name }) => name);
  expect(limitedNames).toEqual(expect.arrayContaining(NOTIFYING_OR_UPLOADING_NAMES));
});

it('refuses the call after the last that its rate limit allows', async () => {
  const contract = { name: 'limited', input: z.null(), output: z.null() };
  // The window is long enough not to end during the test.
  const rateLimit = { maxCount: 1, windowMs: 1_000_000 * HOUR_MS };
  const callable = defineCallable(contract, { rateLimit }, async () => null);
  const caller = { userId: usersByRole.student.id, ipAddress: '' };
  await callable.invoke(null, caller);
  await expectErrorCode(callable.invoke(null, caller), 'rate_limited');
});
