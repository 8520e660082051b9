import type { RouteDefinition } from '../../navigation/defineRoute';

export type FeedParamList = {
  PostComposer: { clubId?: string } | undefined;
  PostDetail: { postId: string };
};

export const FEED_ROUTES: RouteDefinition[] = [];
