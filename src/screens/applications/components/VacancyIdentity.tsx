import type { VacancyCopy } from '@garaa/domain/applications/application';
import type { ReactElement, ReactNode } from 'react';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { IdentityRow } from './IdentityRow';

interface VacancyIdentityProps {
  vacancy: Pick<VacancyCopy, 'title' | 'company'>;
  tag?: ReactNode;
}

export function VacancyIdentity({ vacancy, tag }: VacancyIdentityProps): ReactElement {
  const { name, logoKey } = vacancy.company;
  return (
    <IdentityRow
      leading={<CompanyLogo name={name} mediaKey={logoKey} size={44} />}
      title={vacancy.title}
      subtitle={name}
      tag={tag}
    />
  );
}
