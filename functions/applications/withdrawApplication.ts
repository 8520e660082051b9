import { withdrawApplicationContract } from '@garaa/domain/applications/contracts';
import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { defineCallable } from '../core/callable';
import { requireApplication } from './applications';
import { commitStageChange } from './stageChanges';

export const withdrawApplication = defineCallable(
  withdrawApplicationContract,
  { rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  async ({ applicationId }, user) => {
    const { userId } = await requireApplication(applicationId);
    if (userId !== user.id) {
      throw new AppError('forbidden', `userId=${user.id} does not own id=${applicationId}`);
    }
    await commitStageChange(applicationId, { stage: 'withdrawn', cause: 'applicant' });
    return null;
  },
);
