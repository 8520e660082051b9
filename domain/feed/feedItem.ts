import { DAY_MS } from '../common/dates';
import type { VacancySummary } from '../jobs/vacancy';
import type { ViewedPost } from './post';

export const FEED_VACANCY_MAX_AGE_MS = 14 * DAY_MS;

export type FeedItem =
  { kind: 'post'; post: ViewedPost } | { kind: 'vacancy'; vacancy: VacancySummary };

export function getFeedItemKey(item: FeedItem): string {
  return `${item.kind}:${item.kind === 'post' ? item.post.id : item.vacancy.id}`;
}
