import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import {
  accessRequestSchema,
  canDecideRequest,
  decideCourseAccessContract,
  type AccessDecision,
  type AccessRequest,
} from '@garaa/domain/learning/access';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireDocument } from '../core/documents';
import { pushService } from '../notifications/pushService';
import { getAccessRequestReference, getEntitlementReference } from './references';

/** Resolves with the decided request. Repeating the stored decision changes nothing. */
function storeDecision(requestId: string, decision: AccessDecision): Promise<AccessRequest> {
  const reference = getAccessRequestReference(requestId);
  return firestore.runTransaction(async (transaction) => {
    const request = await requireDocument(reference, accessRequestSchema, transaction);
    const { userId, courseId, status } = request;
    if (status === decision) return request;
    if (!canDecideRequest(status, decision)) {
      throw new AppError('access_already_decided', `Cannot change status=${status} to ${decision}`);
    }
    const updatedAt = Timestamp.now();
    const entitlement = getEntitlementReference(userId, courseId);
    transaction.update(reference, { status: decision, updatedAt });
    if (decision === 'granted') transaction.set(entitlement, { courseId, grantedAt: updatedAt });
    else transaction.delete(entitlement);
    return { ...request, status: decision, updatedAt: updatedAt.toMillis() };
  });
}

export const decideCourseAccess = defineCallable(
  decideCourseAccessContract,
  { roles: ['editor'], rateLimit: { maxCount: 1000, windowMs: HOUR_MS } },
  async ({ requestId, decision }) => {
    const { userId, courseId, courseTitle, updatedAt } = await storeDecision(requestId, decision);
    await pushService.send({
      id: `access_${courseId}_${updatedAt}`,
      recipientId: userId,
      kind: `access_${decision}`,
      actorId: null,
      actorName: '',
      subject: courseTitle,
      link: `courses/${courseId}`,
    });
    return null;
  },
);
