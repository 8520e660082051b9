import { getChatPeerContract } from '@garaa/domain/chats/conversation';
import { toUserSummary } from '@garaa/domain/users/user';
import { defineCallable } from '../core/callable';
import { findCompanySummary, requirePeer } from './peers';

export const getChatPeer = defineCallable(getChatPeerContract, {}, async ({ userId }, sender) => {
  const peer = await requirePeer(sender, userId);
  return { id: peer.id, ...toUserSummary(peer), company: await findCompanySummary(peer) };
});
