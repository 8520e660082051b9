import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CourseCatalog } from './components/CourseCatalog';

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('learning.title')}>
      <CourseCatalog />
    </Screen>
  );
}
