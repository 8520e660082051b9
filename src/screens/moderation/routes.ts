import type { RouteDefinition } from '../../navigation/defineRoute';

export type ModerationParamList = {
  /** `parentId` is the post of a comment, or the conversation of a message. */
  ReportForm: {
    targetType: 'post' | 'comment' | 'vacancy' | 'user' | 'message';
    targetId: string;
    parentId?: string;
  };
  Moderation: undefined;
};

export const MODERATION_ROUTES: RouteDefinition[] = [];
