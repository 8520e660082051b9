import type { ReactElement } from 'react';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

/** The shape of an avatar or logo beside two lines of text. */
export function SkeletonIdentity({ isRound }: { isRound?: boolean }): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width={44} height={44} radius={isRound ? 22 : 12} />
      <Column flex>
        <Skeleton width="70%" height={14} />
        <Skeleton width="40%" />
      </Column>
    </Row>
  );
}
