import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './Column';

/** Announces its placeholders as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible aria-busy aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}
