import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { COMPANIES_KEY } from '../companies/companies';
import { refreshQueries } from '../core/refreshQueries';
import { getCommentsKey } from '../feed/comments';
import { getPostKey } from '../feed/postCache';
import { EVENTS_KEY } from '../network/events';
import { CV_VIEWS_KEY } from '../profile/cvViews';

function listSubjectKeys(link: string): QueryKey[] {
  const [area, id = ''] = link.split('/');
  if (area === 'posts') return [getPostKey(id), getCommentsKey(id)];
  if (area === 'companies' || link === 'console/team') return [COMPANIES_KEY];
  if (area === 'events') return [EVENTS_KEY];
  return link === 'cv/views' ? [CV_VIEWS_KEY] : [];
}

/** Refetches what a push with this `link` reports as changed, unless a listener already follows it. */
export function refreshPushSubject(queryClient: QueryClient, link: string): void {
  for (const queryKey of listSubjectKeys(link)) void refreshQueries(queryClient, queryKey);
}
