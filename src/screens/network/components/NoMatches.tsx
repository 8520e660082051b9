import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function NoMatches({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="magnify" title={title} message={t('network.noMatchesMessage')} />;
}
