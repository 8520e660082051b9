import { errorCodeSchema } from '@garaa/domain/common/errors';
import type { z } from 'zod';
import { i18n } from '../../i18n';

/** Messages by dotted path, such as `questions.0.prompt`. The whole form's path is empty. */
export type FieldErrors = Record<string, string>;

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || input === '';
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (isBlank(issue.input)) return i18n.t('common.form.required');
  if (issue.code === 'too_small') {
    const limit = String(issue.minimum);
    if (issue.origin === 'string') return i18n.t('common.form.tooShort', { limit });
    return i18n.t(issue.origin === 'array' ? 'common.form.tooFew' : 'common.form.tooSmall', {
      limit,
    });
  }
  if (issue.code === 'too_big') {
    const limit = String(issue.maximum);
    if (issue.origin === 'string') return i18n.t('common.form.tooLong', { limit });
    return i18n.t(issue.origin === 'array' ? 'common.form.tooMany' : 'common.form.tooLarge', {
      limit,
    });
  }
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) {
    return i18n.t('common.form.notInteger');
  }
  return i18n.t('common.form.invalid');
}

/** The first Mongolian message of each invalid field. A schema's own message may be an ErrorCode. */
export function validateValues(schema: z.ZodType, values: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path, message } of schema.safeParse(values, { error: describeIssue }).error
    ?.issues ?? []) {
    const code = errorCodeSchema.safeParse(message).data;
    errors[path.join('.')] ??= code ? i18n.t(`errors.${code}`) : message;
  }
  return errors;
}
