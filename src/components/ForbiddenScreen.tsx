import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** What a link shows to someone whose role may not use its screen. */
export function ForbiddenScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <ErrorState code="forbidden" />
    </Screen>
  );
}
