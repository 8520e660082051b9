import { userSchema } from '@garaa/domain/users/user';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { refreshVacancyCopies } from './refreshVacancyCopies';

const membershipSchema = userSchema.pick({ companyId: true, displayName: true });

/** Keeps the vacancies' contacts current when a member is renamed, leaves or is removed. */
export const onMemberUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
  async ({ data }) => {
    const before = membershipSchema.parse(data?.before.data());
    const after = membershipSchema.parse(data?.after.data());
    const hasChanged =
      before.companyId !== after.companyId || before.displayName !== after.displayName;
    if (hasChanged && before.companyId) await refreshVacancyCopies(before.companyId);
  },
);
