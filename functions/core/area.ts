import type { Query } from 'firebase-admin/firestore';
import type { Callable } from './callable';

/** The documents that hold a copy of one user's summary, and the field path of that copy. */
interface SummaryCopy {
  query: Query;
  field: string;
}

export interface DeletedAccount {
  userId: string;
  companyId: string | null;
}

/** What one feature area contributes to the functions that span all areas. */
export interface Area {
  callables: readonly Callable[];
  /** Refreshed when the name or avatar changes, and anonymised when the account is deleted. */
  listSummaryCopies?(userId: string): SummaryCopy[];
  /**
   * Removes the account's data outside `users/{userId}`, which is deleted afterwards with its
   * subcollections and media. Must be safe to repeat.
   */
  deleteUserData?(account: DeletedAccount): Promise<void>;
}
