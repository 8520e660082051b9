import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileButton } from '../../components/ProfileButton';
import { Screen } from '../../components/Screen';

export function NetworkScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen isTabRoot title={t('navigation.tabs.Network')} actions={<ProfileButton />} />;
}
