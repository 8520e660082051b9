import type { Report, ReportTarget } from '@garaa/domain/moderation/report';
import { removeMessage } from '../chats/conversations';
import { setVacancyStatus } from '../companies/setVacancyStatus';
import { hashToId } from '../core/hash';
import { getCommentsReference, posts } from '../feed/references';
import { pushService } from '../notifications/pushService';
import { getUserReference } from '../users/users';

function removeTarget(target: ReportTarget): Promise<unknown> {
  switch (target.targetType) {
    case 'post':
      return posts.doc(target.targetId).delete();
    case 'comment':
      return getCommentsReference(target.parentId).doc(target.targetId).delete();
    case 'vacancy':
      return setVacancyStatus(target.targetId, 'closed', { isClosedByModerator: true });
    case 'user':
      return getUserReference(target.targetId).update({ headline: null, avatarKey: null });
    case 'message':
      return removeMessage(target.parentId, target.targetId);
  }
}

/** Removes the reported content and tells its author, without naming the reporter. */
export async function removeContent({ target, targetKey, content }: Report): Promise<void> {
  await removeTarget(target);
  await pushService.send({
    id: `content_removed_${hashToId(targetKey + content.text)}`,
    recipientId: content.authorId,
    kind: 'content_removed',
    actorId: null,
    actorName: '',
    subject: content.text,
    link: 'legal/terms',
  });
}
