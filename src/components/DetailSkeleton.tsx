import type { ReactElement } from 'react';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={64} height={64} radius={18} />
      <Skeleton width="65%" height={22} />
      <Skeleton width="40%" height={14} />
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} gap="md">
          <Skeleton width="35%" height={16} />
          <Skeleton />
          <Skeleton width="75%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
