import type { ReactElement } from 'react';
import { radii } from '../../theme/metrics';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';
import { SkeletonIdentity } from '../SkeletonIdentity';

const PHOTO_HEIGHT = 160;

export function PostSkeleton({ count = 2 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <SkeletonIdentity />
          <Skeleton width="95%" />
          <Skeleton width="70%" />
          {index === 0 && <Skeleton height={PHOTO_HEIGHT} radius={radii.control} />}
          <Skeleton width="35%" height={16} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
