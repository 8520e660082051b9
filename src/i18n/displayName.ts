import { isDeletedUser, type UserSummary } from '@garaa/domain/users/user';
import { i18n } from '.';

export function getDisplayName(summary: UserSummary): string {
  return isDeletedUser(summary) ? i18n.t('auth.deletedUser') : summary.displayName;
}
