import type { ReactElement } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';

/** What a link to the console shows to someone who may not use it. */
export function ForbiddenScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <ErrorState code="forbidden" />
    </Screen>
  );
}
