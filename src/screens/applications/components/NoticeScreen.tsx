import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';

interface NoticeScreenProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
}

/** Stands in for a form that has nothing to offer, and says why. */
export function NoticeScreen({ screenTitle, ...notice }: NoticeScreenProps): ReactElement {
  return (
    <Screen title={screenTitle}>
      <ScrollContent>
        <EmptyState {...notice} />
      </ScrollContent>
    </Screen>
  );
}
