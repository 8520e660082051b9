import type { RouteDefinition } from '../../navigation/defineRoute';

export type ChatsParamList = {
  /** `userId` is the other member; `vacancyId` pins that vacancy above the thread. */
  Conversation: { userId: string; vacancyId?: string };
  NewChat: undefined;
  PhotoViewer: { mediaKey: string };
};

export const CHATS_ROUTES: RouteDefinition[] = [];
