import type { ReactElement } from 'react';
import { Column } from '../../../components/Column';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { radii } from '../../../theme/metrics';

const BUBBLES = [
  { align: 'flex-start', width: '62%', height: 52 },
  { align: 'flex-end', width: '74%', height: 72 },
  { align: 'flex-start', width: '70%', height: 72 },
  { align: 'flex-start', width: '44%', height: 52 },
  { align: 'flex-end', width: '52%', height: 52 },
] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <Column flex justify="flex-end" padding="lg" style={{ overflow: 'hidden' }}>
      <SkeletonGroup>
        {BUBBLES.map(({ align, ...size }) => (
          <Column key={size.width} align={align}>
            <Skeleton {...size} radius={radii.card} />
          </Column>
        ))}
      </SkeletonGroup>
    </Column>
  );
}
