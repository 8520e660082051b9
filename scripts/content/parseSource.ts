import type { z } from 'zod';

export type KeyPath = PropertyKey[];

export interface ContentIssue {
  path: KeyPath;
  message: string;
}

/** The issues of one content file. */
export class ContentError extends Error {
  readonly issues: ContentIssue[];

  constructor(issues: ContentIssue[]) {
    super(issues.map(formatIssue).join('\n'));
    this.name = 'ContentError';
    this.issues = issues;
  }
}

export function formatIssue({ path, message }: ContentIssue): string {
  return path.length > 0 ? `${path.map(String).join('.')}: ${message}` : message;
}

export function throwIfIssues(issues: ContentIssue[]): void {
  if (issues.length > 0) throw new ContentError(issues);
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** A custom issue's message may be an error code for forms; its description names the value. */
function describeIssue(issue: z.core.$ZodIssue): string {
  const description: unknown = issue.code === 'custom' ? issue.params?.description : undefined;
  return typeof description === 'string' ? description : issue.message;
}

function findUnknownKeys(source: unknown, parsed: unknown, path: KeyPath): ContentIssue[] {
  if (!isObject(source) || !isObject(parsed)) return [];
  return Object.keys(source).flatMap((key) =>
    key in parsed
      ? findUnknownKeys(source[key], parsed[key], [...path, key])
      : [{ path: [...path, key], message: 'Unknown key' }],
  );
}

/**
 * Parses the YAML value at `path`, or throws a ContentError. A key that the schema would drop is an
 * issue: it is a misspelled field, or the rest of an unquoted text after a comma.
 */
export function parseSource<Output>(
  schema: z.ZodType<Output>,
  source: unknown,
  path: KeyPath = [],
): Output {
  const result = schema.safeParse(source);
  if (!result.success) {
    throw new ContentError(
      result.error.issues.map((issue) => ({
        path: [...path, ...issue.path],
        message: describeIssue(issue),
      })),
    );
  }
  throwIfIssues(findUnknownKeys(source, result.data, path));
  return result.data;
}
