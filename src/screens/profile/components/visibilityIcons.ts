import type { Visibility } from '@garaa/domain/users/user';
import type { IconName } from '../../../components/Icon';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  public: 'earth',
  connections: 'account-multiple-outline',
  private: 'lock-outline',
};
