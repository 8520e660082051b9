import type { Conversation } from '@garaa/domain/chats/conversation';
import type { Message } from '@garaa/domain/chats/message';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { saveReceipt } from '../../api/chats/conversations';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { waitForNextTask } from '../core/waitForNextTask';
import { clearCachedUnreadCount } from './conversations';

const subscribeToAppFocus = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** Marks `messages` (newest first) as read while the screen is in front of the user. */
export function useReadReceipt(
  peerId: string,
  conversation: Conversation | null | undefined,
  messages: readonly Message[],
): void {
  const { firebase, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());

  // With no incoming message loaded, every one of them precedes the oldest loaded message.
  const seen = messages.find(({ senderId }) => senderId === peerId) ?? messages.at(-1);
  const readUntil = seen?.sentAt ?? 0;
  const isUnread = !!conversation && readUntil > (conversation.readUntil[user.id] ?? 0);
  const shouldSave = isUnread && isScreenFocused && isAppActive;

  useEffect(() => {
    if (!shouldSave) return;
    // The chat list and the tab bar render again, so the messages are drawn first.
    waitForNextTask()
      .then(() => {
        clearCachedUnreadCount(queryClient, user.id, peerId, readUntil);
        return saveReceipt(firebase, peerId, readUntil);
      })
      .catch((error) => crashReporter.reportError(error));
  }, [crashReporter, firebase, peerId, queryClient, readUntil, shouldSave, user.id]);
}
