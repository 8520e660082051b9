import { AppError, errorCodeSchema, type ErrorCode } from '@garaa/domain/common/errors';
import { z } from 'zod';

const callableErrorSchema = z.object({ details: z.object({ code: errorCodeSchema }) });
const firebaseErrorSchema = z.object({ code: z.string() });

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'forbidden',
  'not-found': 'not_found',
  unavailable: 'unavailable',
  unauthenticated: 'unauthenticated',
  'deadline-exceeded': 'timeout',
  'resource-exhausted': 'unavailable',
  aborted: 'unavailable',
  'auth/network-request-failed': 'unavailable',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'suspended',
  'functions/deadline-exceeded': 'timeout',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unavailable',
  'functions/not-found': 'unavailable',
  'functions/resource-exhausted': 'unavailable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unavailable',
};

/** Classifies anything thrown by the app, a callable or the Firebase SDK. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  const callableError = callableErrorSchema.safeParse(error);
  if (callableError.success) return callableError.data.details.code;
  const firebaseCode = firebaseErrorSchema.safeParse(error).data?.code ?? '';
  return ERROR_CODES_BY_FIREBASE_CODE[firebaseCode] ?? 'unexpected';
}

const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ['offline', 'timeout', 'unavailable'];

/** Whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
