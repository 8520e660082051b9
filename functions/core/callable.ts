import type { CallableContract } from '@garaa/domain/common/callable';
import { AppError, errorCodeSchema } from '@garaa/domain/common/errors';
import { roleSchema, type Role, type User } from '@garaa/domain/users/user';
import type { z } from 'zod';
import { requireActiveUser, requireUser } from '../users/users';
import { enforceRateLimit, type RateLimit } from './rateLimit';

export interface Caller {
  userId: string | null;
  ipAddress: string;
}

export interface Callable {
  contract: CallableContract;
  /** The roles that may call it, or null if it does not need an account. */
  roles: readonly Role[] | null;
  /** Whether a suspended user may call it. */
  allowsSuspended?: boolean;
  /** The limit for each user, if it has one. */
  rateLimit?: RateLimit;
  invoke(rawInput: unknown, caller: Caller): Promise<unknown>;
}

interface CallableOptions {
  roles?: readonly Role[];
  allowsSuspended?: boolean;
  rateLimit?: RateLimit;
}

type Handler<Contract extends CallableContract, Context> = (
  input: z.output<Contract['input']>,
  context: Context,
) => Promise<z.input<Contract['output']>>;

function parseInput<Schema extends z.ZodType>(schema: Schema, rawInput: unknown): z.output<Schema> {
  const result = schema.safeParse(rawInput);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const code = errorCodeSchema.safeParse(issue?.message).data ?? 'invalid_input';
  throw new AppError(code, `Invalid input at path=${issue?.path.join('.')}: ${issue?.message}`);
}

/** A callable for an onboarded user. Roles are read from the user document, not from the claim. */
export function defineCallable<Contract extends CallableContract>(
  contract: Contract,
  { roles = roleSchema.options, allowsSuspended = false, rateLimit }: CallableOptions,
  handle: Handler<Contract, User>,
): Callable {
  return {
    contract,
    roles,
    allowsSuspended,
    rateLimit,
    async invoke(rawInput, { userId }) {
      const user = await (allowsSuspended ? requireUser(userId) : requireActiveUser(userId));
      if (!roles.includes(user.role)) {
        throw new AppError('forbidden', `role=${user.role} cannot call ${contract.name}`);
      }
      const input = parseInput<Contract['input']>(contract.input, rawInput);
      if (rateLimit) await enforceRateLimit(`${contract.name}:${user.id}`, rateLimit);
      return handle(input, user);
    },
  };
}

/** A callable for a caller who has no account yet. */
export function definePublicCallable<Contract extends CallableContract>(
  contract: Contract,
  handle: Handler<Contract, Caller>,
): Callable {
  return {
    contract,
    roles: null,
    invoke: async (rawInput, caller) =>
      handle(parseInput<Contract['input']>(contract.input, rawInput), caller),
  };
}
