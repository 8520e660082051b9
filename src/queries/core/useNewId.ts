import { useState } from 'react';
import { createId } from '../../api/core/ids';

/** One id for the life of a form, so that a retried save addresses the same document. */
export function useNewId(): string {
  const [id] = useState(createId);
  return id;
}
