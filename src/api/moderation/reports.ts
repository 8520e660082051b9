import { reportSchema, type Report } from '@garaa/domain/moderation/report';
import { suspensionSchema, type Suspension } from '@garaa/domain/moderation/suspension';
import { collection } from 'firebase/firestore';
import type { FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';

/** The longest-waiting report comes first. */
export function fetchReportsPage(
  { firestore }: FirebaseHandles,
  cursor: PageCursor | null,
): Promise<Page<Report>> {
  return fetchPage(collection(firestore, 'reports'), reportSchema, {
    orderField: 'createdAt',
    direction: 'asc',
    cursor,
  });
}

export function fetchSuspensionsPage(
  { firestore }: FirebaseHandles,
  cursor: PageCursor | null,
): Promise<Page<Suspension>> {
  const source = collection(firestore, 'suspensions');
  return fetchPage(source, suspensionSchema, { orderField: 'createdAt', cursor });
}
