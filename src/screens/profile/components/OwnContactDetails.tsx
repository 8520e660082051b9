import { formatPhone } from '@garaa/domain/users/phone';
import type { ReactElement } from 'react';
import { IconLabel } from '../../../components/IconLabel';
import { QueryContent } from '../../../components/QueryContent';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { useAccountQuery } from '../../../queries/users/account';
import { spacing } from '../../../theme/metrics';

export function OwnContactDetails(): ReactElement {
  const query = useAccountQuery();
  return (
    <QueryContent isInline query={query} skeleton={<Skeleton height={18} />}>
      {({ email, phone }) => (
        <Row wrap justify="center" gap="xs" style={{ columnGap: spacing.lg }}>
          {!!phone && <IconLabel icon="phone-outline" color="text" label={formatPhone(phone)} />}
          <IconLabel icon="email-outline" color="text" label={email} />
        </Row>
      )}
    </QueryContent>
  );
}
