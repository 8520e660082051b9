import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { ModerationScreen } from './ModerationScreen';
import { ReportFormScreen } from './ReportFormScreen';

export type ModerationParamList = {
  /** `parentId` is the post of a comment, or the conversation of a message. */
  ReportForm: {
    targetType: 'post' | 'comment' | 'vacancy' | 'user' | 'message';
    targetId: string;
    parentId?: string;
  };
  Moderation: undefined;
};

export const MODERATION_ROUTES: RouteDefinition[] = [
  defineRoute('ReportForm', 'report/:targetType/:targetId', ReportFormScreen),
  defineRoute('Moderation', 'moderation', ModerationScreen),
];
