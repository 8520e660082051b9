import type { ReactElement } from 'react';
import { Column } from '../../../components/Column';
import { Tag } from '../../../components/Tag';
import { useNowMs } from '../../../components/useNowMs';
import { formatRelativeDay } from '../../../i18n/relativeTime';
import { spacing } from '../../../theme/metrics';

export function DaySeparator({ sentAt }: { sentAt: number }): ReactElement {
  // The phone's clock may be behind the server's.
  const nowMs = Math.max(useNowMs(), sentAt);
  return (
    <Column style={{ alignSelf: 'center', marginVertical: spacing.xs }}>
      <Tag label={formatRelativeDay(sentAt, nowMs)} tone="neutral" />
    </Column>
  );
}
