import type { ReactElement } from 'react';
import { Column } from './Column';
import { ListGroup } from './ListGroup';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonIdentity } from './SkeletonIdentity';

export function RowSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <Column key={index} paddingY="md">
            <SkeletonIdentity isRound />
          </Column>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}
