import { useState } from 'react';
import { createId } from '../../api/core/ids';

/** One id for the life of a form, so that a retried save addresses the same document. */
export function useNewId(): string {
  const [id] = useState(createId);
  return id;
}

/** The id of the edited item, or a new id that stays the same across retries. */
export function useItemId(storedId: string | undefined): string {
  const newId = useNewId();
  return storedId ?? newId;
}
