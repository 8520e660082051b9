import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileButton } from '../../components/ProfileButton';
import { Screen } from '../../components/Screen';
import { CourseCatalog } from './components/CourseCatalog';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTabRoot title={t('learning.title')} actions={<ProfileButton />}>
      <CourseCatalog />
    </Screen>
  );
}
