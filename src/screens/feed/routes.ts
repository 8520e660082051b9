import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { PostComposerScreen } from './PostComposerScreen';
import { PostDetailScreen } from './PostDetailScreen';

export type FeedParamList = {
  PostComposer: { clubId?: string } | undefined;
  PostDetail: { postId: string };
};

export const FEED_ROUTES: RouteDefinition[] = [
  defineRoute('PostComposer', 'posts/new', PostComposerScreen),
  defineRoute('PostDetail', 'posts/:postId', PostDetailScreen),
];
