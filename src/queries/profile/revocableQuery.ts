/**
 * Options for data that its owner can hide at any moment. It is never written to storage, and
 * leaves memory with its last screen, so each opening asks the server.
 */
export const REVOCABLE_QUERY_OPTIONS = {
  staleTime: 0,
  gcTime: 0,
  meta: { isPersisted: false },
} as const;
