import { z } from 'zod';
import { APPLICATIONS_ERROR_CODES } from '../applications/errorCodes';
import { AUTH_ERROR_CODES } from '../auth/errorCodes';
import { CHATS_ERROR_CODES } from '../chats/errorCodes';
import { COMPANIES_ERROR_CODES } from '../companies/errorCodes';
import { EXAMS_ERROR_CODES } from '../exams/errorCodes';
import { FEED_ERROR_CODES } from '../feed/errorCodes';
import { JOBS_ERROR_CODES } from '../jobs/errorCodes';
import { LEARNING_ERROR_CODES } from '../learning/errorCodes';
import { MEDIA_ERROR_CODES } from '../media/errorCodes';
import { MODERATION_ERROR_CODES } from '../moderation/errorCodes';
import { NETWORK_ERROR_CODES } from '../network/errorCodes';
import { PROFILE_ERROR_CODES } from '../profile/errorCodes';

const COMMON_ERROR_CODES = [
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
  'forbidden',
  'suspended',
  'not_found',
  'invalid_input',
  'rate_limited',
  'storage_full',
  'unexpected',
] as const;

export const errorCodeSchema = z.enum([
  ...COMMON_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...MEDIA_ERROR_CODES,
  ...JOBS_ERROR_CODES,
  ...COMPANIES_ERROR_CODES,
  ...APPLICATIONS_ERROR_CODES,
  ...PROFILE_ERROR_CODES,
  ...CHATS_ERROR_CODES,
  ...FEED_ERROR_CODES,
  ...NETWORK_ERROR_CODES,
  ...MODERATION_ERROR_CODES,
  ...LEARNING_ERROR_CODES,
  ...EXAMS_ERROR_CODES,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** A failure that the app explains to the user by its `code`; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}
