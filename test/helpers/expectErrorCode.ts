import type { ErrorCode } from '@garaa/domain/common/errors';
import { getErrorCode } from '../../src/api/core/errors';

/** Asserts that `promise` rejects with an error that the app classifies as `expectedCode`. */
export async function expectErrorCode(
  promise: Promise<unknown>,
  expectedCode: ErrorCode,
): Promise<void> {
  const outcome = await promise.then(
    () => ({ code: null, message: 'The promise resolved' }),
    (error: unknown) => ({ code: getErrorCode(error), message: String(error) }),
  );
  // The message is on both sides so that a failure prints it.
  expect(outcome).toEqual({ code: expectedCode, message: outcome.message });
}
