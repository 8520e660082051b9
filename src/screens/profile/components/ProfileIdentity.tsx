import type { UserSummary } from '@garaa/domain/users/user';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Column } from '../../../components/Column';

interface ProfileIdentityProps {
  person: UserSummary;
  subtitle?: string;
}

export function ProfileIdentity({ person, subtitle }: ProfileIdentityProps): ReactElement {
  return (
    <Column align="center">
      <Avatar name={person.displayName} mediaKey={person.avatarKey} size={60} />
      <Column align="center" gap="xxs" style={{ maxWidth: '100%' }}>
        <AppText variant="subheading" align="center">
          {person.displayName}
        </AppText>
        {!!subtitle && (
          <AppText variant="footnote" color="secondary" align="center">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Column>
  );
}
