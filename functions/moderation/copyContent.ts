import { AppError } from '@garaa/domain/common/errors';
import { commentSchema } from '@garaa/domain/feed/comment';
import { vacancySchema } from '@garaa/domain/jobs/vacancy';
import {
  reportedContentSchema,
  type ReportedContent,
  type ReportTarget,
} from '@garaa/domain/moderation/report';
import { DELETED_USER_SUMMARY, toUserSummary } from '@garaa/domain/users/user';
import { findMessage, getMemberIds } from '../chats/conversations';
import { getVacancyReference } from '../companies/references';
import { requireDocument } from '../core/documents';
import { getCommentsReference, posts } from '../feed/references';
import { findUser } from '../users/users';

async function copyComment(postId: string, commentId: string): Promise<ReportedContent> {
  const reference = getCommentsReference(postId).doc(commentId);
  const { authorId, author, text } = await requireDocument(reference, commentSchema);
  return { authorId, author, text, photoKey: null };
}

async function copyVacancy(vacancyId: string): Promise<ReportedContent> {
  const vacancy = await requireDocument(getVacancyReference(vacancyId), vacancySchema);
  const heading = `${vacancy.title} · ${vacancy.company.name}`;
  return {
    authorId: vacancy.contactUserId,
    author: { displayName: vacancy.contactName, avatarKey: null },
    text: [heading, vacancy.description, ...vacancy.requirements].join('\n'),
    photoKey: null,
  };
}

async function copyProfile(userId: string): Promise<ReportedContent | null> {
  const user = await findUser(userId);
  if (!user) return null;
  return {
    authorId: userId,
    author: toUserSummary(user),
    text: user.headline ?? '',
    photoKey: user.avatarKey,
  };
}

async function copyMessage(
  conversationId: string,
  messageId: string,
  reporterId: string,
): Promise<ReportedContent> {
  if (!getMemberIds(conversationId).includes(reporterId)) {
    throw new AppError('forbidden', `userId=${reporterId} is not in the conversation`);
  }
  const message = await findMessage(conversationId, messageId);
  if (!message) throw new AppError('not_found', `No message with id=${messageId}`);
  return {
    authorId: message.senderId,
    author: toUserSummary((await findUser(message.senderId)) ?? DELETED_USER_SUMMARY),
    text: message.text ?? '',
    photoKey: message.photoKey,
  };
}

/** Reads the target on the server, so a reporter cannot forge it. Null is a missing account. */
export function copyContent(
  target: ReportTarget,
  reporterId: string,
): Promise<ReportedContent | null> {
  switch (target.targetType) {
    case 'post':
      return requireDocument(posts.doc(target.targetId), reportedContentSchema);
    case 'comment':
      return copyComment(target.parentId, target.targetId);
    case 'vacancy':
      return copyVacancy(target.targetId);
    case 'user':
      return copyProfile(target.targetId);
    case 'message':
      return copyMessage(target.parentId, target.targetId, reporterId);
  }
}
