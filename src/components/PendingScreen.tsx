import type { ReactElement, ReactNode } from 'react';
import { DetailSkeleton } from './DetailSkeleton';
import { QueryFallback } from './QueryFallback';
import type { QueryState } from './queryState';
import { Screen, type ScreenProps } from './Screen';
import { ScrollContent } from './ScrollContent';

interface PendingScreenProps extends Pick<ScreenProps, 'title' | 'backIcon'> {
  query: QueryState;
  skeleton?: ReactNode;
}

/** The loading, error or offline page of a screen whose header depends on its data. */
export function PendingScreen({
  query,
  skeleton = <DetailSkeleton />,
  ...screenProps
}: PendingScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
