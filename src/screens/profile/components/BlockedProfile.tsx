import type { Block } from '@garaa/domain/profile/block';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useBlockActions } from '../../../components/profile/useBlockActions';
import { ScrollContent } from '../../../components/ScrollContent';
import { getBlockedPerson } from '../../../i18n/profileText';
import { ProfileIdentity } from './ProfileIdentity';

export function BlockedProfile({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { unblockUser } = useBlockActions();
  return (
    <ScrollContent>
      <Card>
        <ProfileIdentity person={getBlockedPerson(block)} />
      </Card>
      <Card>
        <EmptyState
          isCompact
          icon="account-cancel-outline"
          tone="red"
          title={t('profile.user.blockedTitle')}
          message={t('profile.user.blockedMessage')}
          action={{
            label: t('profile.blocks.unblock.label'),
            onPress: () => unblockUser(block.blockedId),
          }}
        />
      </Card>
    </ScrollContent>
  );
}
