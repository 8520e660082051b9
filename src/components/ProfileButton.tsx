import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../context/CurrentUserContext';
import { sizes } from '../theme/metrics';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

/** The header's avatar, which opens the user's own profile. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, avatarKey } = useCurrentUser();
  return (
    <Touchable
      accessibilityLabel={t('navigation.openProfile')}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar name={displayName} mediaKey={avatarKey} size={sizes.touchTarget} />
    </Touchable>
  );
}
