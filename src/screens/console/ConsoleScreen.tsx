import type { ReactElement } from 'react';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { CompanyConsole } from './components/CompanyConsole';
import { ConsoleWelcome } from './components/ConsoleWelcome';

export function ConsoleScreen(): ReactElement {
  const { companyId } = useCurrentUser();
  return companyId ? <CompanyConsole key={companyId} companyId={companyId} /> : <ConsoleWelcome />;
}
