import { userSchema } from '@garaa/domain/users/user';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';
import { TRIGGER_OPTIONS } from '../core/admin';
import { refreshVacancyCopies } from './refreshVacancyCopies';
import { replaceSuspendedOwner } from './replaceSuspendedOwner';

const membershipSchema = userSchema.pick({ companyId: true, displayName: true, isSuspended: true });

/** Keeps the owner and the vacancies' contacts current when a member changes or leaves. */
export const onMemberUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
  async ({ data }) => {
    const before = membershipSchema.parse(data?.before.data());
    const after = membershipSchema.parse(data?.after.data());
    if (!before.companyId || isDeepStrictEqual(before, after)) return;
    if (before.isSuspended !== after.isSuspended) await replaceSuspendedOwner(before.companyId);
    await refreshVacancyCopies(before.companyId);
  },
);
