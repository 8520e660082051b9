import type { ReactNode } from 'react';
import { useIsEditor } from '../context/CurrentUserContext';
import { ForbiddenScreen } from './ForbiddenScreen';

interface EditorOnlyProps {
  title: string;
  children: ReactNode;
}

/** Guards a screen that a link can open. The server checks the role again. */
export function EditorOnly({ title, children }: EditorOnlyProps): ReactNode {
  return useIsEditor() ? children : <ForbiddenScreen title={title} />;
}
