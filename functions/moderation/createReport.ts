import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { createReportContract, getTargetKey } from '@garaa/domain/moderation/report';
import { FieldValue } from 'firebase-admin/firestore';
import { defineCallable } from '../core/callable';
import { createOnce } from '../core/documents';
import { hashToId } from '../core/hash';
import { deleteMedia } from '../media/mediaStorage';
import { copyContent } from './copyContent';
import { copyPhoto } from './copyPhoto';
import { reports } from './references';

export const createReport = defineCallable(
  createReportContract,
  { rateLimit: { maxCount: 20, windowMs: HOUR_MS } },
  async ({ target, reason, note }, reporter) => {
    const content = await copyContent(target, reporter.id);
    // A missing account gets the same reply as a private one.
    if (!content) return null;
    if (content.authorId === reporter.id) {
      throw new AppError('own_content_reported', `userId=${reporter.id} is the target's author`);
    }
    const targetKey = getTargetKey(target);
    const photoKey = content.photoKey && (await copyPhoto(content.photoKey));
    const isCreated = await createOnce(reports.doc(hashToId(`${reporter.id}:${targetKey}`)), {
      target,
      targetKey,
      content: { ...content, photoKey },
      reason,
      note,
      createdAt: FieldValue.serverTimestamp(),
    });
    if (!isCreated && photoKey) await deleteMedia(photoKey);
    return null;
  },
);
