import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { ConversationScreen } from './ConversationScreen';
import { NewChatScreen } from './NewChatScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export type ChatsParamList = {
  /** `userId` is the other member; `vacancyId` pins that vacancy above the thread. */
  Conversation: { userId: string; vacancyId?: string };
  NewChat: undefined;
  PhotoViewer: { mediaKey: string };
};

export const CHATS_ROUTES: RouteDefinition[] = [
  defineRoute('NewChat', 'chats/new', NewChatScreen),
  defineRoute('Conversation', 'chats/:userId', ConversationScreen),
  defineRoute('PhotoViewer', 'photos/:mediaKey', PhotoViewerScreen),
];
