import uuid from 'react-native-uuid';

/** An id chosen before a write, so that a retry addresses the same document. */
export function createId(): string {
  return uuid.v4();
}
