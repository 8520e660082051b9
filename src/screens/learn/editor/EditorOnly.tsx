import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { useIsEditor } from '../../../queries/learning/courses';

interface EditorOnlyProps {
  title: string;
  children: ReactNode;
}

/** Guards a screen that a link can open. The server checks the role again. */
export function EditorOnly({ title, children }: EditorOnlyProps): ReactNode {
  if (useIsEditor()) return children;
  return (
    <Screen title={title}>
      <ErrorState code="forbidden" />
    </Screen>
  );
}
