import type { ErrorEvent } from '@sentry/react-native';

// URLs carry media keys and tokens; document paths and parameter values carry user ids and input.
const REDACTIONS: readonly [pattern: RegExp, replacement: string][] = [
  [/\b[a-z]+:\/\/\S+/gi, '[url]'],
  [/[^\s@=]+@[^\s@]+/g, '[email]'],
  [/\b(?=[\w-]*\d)[\w-]{20,}/g, '[id]'],
  [/\+?\d(?:[ -]?\d){5,}/g, '[number]'],
];

function redactText(text: string | undefined): string | undefined {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result?.replace(pattern, replacement),
    text,
  );
}

/** Removes what can identify a user from a crash report, and keeps its stack trace. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
