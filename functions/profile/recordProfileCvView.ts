import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { recordProfileCvViewContract } from '@garaa/domain/profile/cvView';
import { canViewCv } from '@garaa/domain/profile/visibility';
import { defineCallable } from '../core/callable';
import { findUser, isBlockedEitherWay, requireCompanyMember } from '../users/users';
import { findConnection } from './connections';
import { recordCvView } from './recordCvView';

async function canReadCv(viewerId: string, ownerId: string): Promise<boolean> {
  const [owner, connection, isBlocked] = await Promise.all([
    findUser(ownerId),
    findConnection(viewerId, ownerId),
    isBlockedEitherWay(viewerId, ownerId),
  ]);
  if (!owner || owner.isSuspended || isBlocked) return false;
  return canViewCv(owner.visibility, connection?.status === 'accepted');
}

export const recordProfileCvView = defineCallable(
  recordProfileCvViewContract,
  { roles: ['employer'], rateLimit: { maxCount: 120, windowMs: HOUR_MS } },
  async ({ userId }, viewer) => {
    const companyId = requireCompanyMember(viewer);
    if (userId === viewer.id) return null;
    if (!(await canReadCv(viewer.id, userId))) {
      throw new AppError('forbidden', `viewerId=${viewer.id} cannot read cvId=${userId}`);
    }
    await recordCvView({ cvId: userId, companyId, viewerId: viewer.id, shouldNotify: true });
    return null;
  },
);
