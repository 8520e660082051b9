export const LINK_PREFIX = 'garaa://';

/** The shareable link of a route's `path`, such as `jobs/abc`. */
export function buildDeepLink(path: string): string {
  return LINK_PREFIX + path;
}
