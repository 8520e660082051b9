import { changeStageContract } from '@garaa/domain/applications/contracts';
import { HOUR_MS } from '@garaa/domain/common/dates';
import { defineCallable } from '../core/callable';
import { requireCompanyMember } from '../users/users';
import { requireApplication } from './applications';
import { commitStageChange } from './stageChanges';

export const changeStage = defineCallable(
  changeStageContract,
  { roles: ['employer'], rateLimit: { maxCount: 300, windowMs: HOUR_MS } },
  async ({ applicationId, ...change }, user) => {
    const { companyId } = await requireApplication(applicationId);
    requireCompanyMember(user, companyId);
    await commitStageChange(applicationId, { ...change, cause: 'employer' });
    return null;
  },
);
