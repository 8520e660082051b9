import { formatDate } from '@garaa/domain/common/dates';
import type { Block } from '@garaa/domain/profile/block';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { PersonRow } from '../../components/profile/PersonRow';
import { useBlockActions } from '../../components/profile/useBlockActions';
import { Screen } from '../../components/Screen';
import { getBlockedPerson } from '../../i18n/profileText';
import type { RouteProps } from '../../navigation/types';
import { useBlocksQuery } from '../../queries/profile/blocks';
import { Footnote } from './components/Footnote';

function BlockedUserRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { unblockUser, isPending } = useBlockActions();
  const person = getBlockedPerson(block);
  return (
    <PersonRow
      person={person}
      subtitle={t('profile.blocks.since', { date: formatDate(block.createdAt) })}
      action={
        <Button
          size="small"
          variant="tonal"
          label={t('profile.blocks.unblockShort')}
          accessibilityLabel={`${person.displayName}: ${t('profile.blocks.unblock.label')}`}
          isLoading={isPending}
          onPress={() => unblockUser(block.blockedId)}
        />
      }
    />
  );
}

export function BlockedUsersScreen({ navigation }: RouteProps<'BlockedUsers'>): ReactElement {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  const blocks = query.data ?? [];
  return (
    <Screen title={t('profile.blocks.title')}>
      <PaginatedList
        isGrouped
        query={query}
        items={blocks}
        keyExtractor={({ blockedId }) => blockedId}
        renderItem={(block) => <BlockedUserRow key={block.blockedId} block={block} />}
        footer={blocks.length > 0 && <Footnote text={t('profile.blocks.notice')} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('profile.blocks.emptyTitle')}
            message={t('profile.blocks.emptyMessage')}
            action={{
              label: t('profile.visibility.title'),
              onPress: () => navigation.navigate('Visibility'),
            }}
          />
        }
      />
    </Screen>
  );
}
