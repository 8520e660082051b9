import {
  blockSchema,
  blockUserContract,
  MAX_BLOCK_COUNT,
  unblockUserContract,
  type Block,
} from '@garaa/domain/profile/block';
import { collection, limit, orderBy, query } from 'firebase/firestore';
import { invokeCallable } from '../core/callables';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { watchDocuments, type Watch } from '../core/watch';

export function watchBlocks(firebase: FirebaseHandles): Watch<Block[]> {
  const blocks = collection(firebase.firestore, 'users', requireUserId(firebase), 'blocks');
  return watchDocuments(
    query(blocks, orderBy('createdAt', 'desc'), limit(MAX_BLOCK_COUNT)),
    blockSchema,
  );
}

export function setUserBlocked(
  firebase: FirebaseHandles,
  userId: string,
  isBlocked: boolean,
): Promise<null> {
  return invokeCallable(firebase, isBlocked ? blockUserContract : unblockUserContract, { userId });
}
