import type { ReactElement } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonIdentity } from './SkeletonIdentity';

export function CardSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <SkeletonIdentity />
          <Skeleton width="45%" height={14} />
          <Divider />
          <Skeleton width="80%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
