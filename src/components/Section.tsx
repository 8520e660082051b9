import type { ReactElement, ReactNode } from 'react';
import { spacing } from '../theme/metrics';
import { Column } from './Column';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="md" style={{ paddingTop: spacing.xs }}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}
