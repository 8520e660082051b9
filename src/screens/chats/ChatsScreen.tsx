import { filterChatList, type ChatFilter } from '@garaa/domain/chats/chatList';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { ProfileButton } from '../../components/ProfileButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { TabRouteProps } from '../../navigation/types';
import { useChatList } from '../../queries/chats/useChatList';
import { usePrefetchMessages } from '../../queries/chats/usePrefetchMessages';
import { useUnreadChatCount } from '../../queries/chats/useUnreadChatCount';
import { ChatRow } from './components/ChatRow';

export function ChatsScreen({ navigation }: TabRouteProps<'Chats'>): ReactElement {
  const { t } = useTranslation();
  const isEmployer = useCurrentUser().role === 'employer';
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ChatFilter>('all');
  const isSearching = searchText.trim() !== '';
  const { query, items } = useChatList(isSearching || filter !== 'all');
  const unreadCount = useUnreadChatCount();
  usePrefetchMessages();

  const roleFilter = isEmployer ? 'candidates' : 'employers';
  const filterOptions: { value: ChatFilter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    {
      value: 'unread',
      label: unreadCount
        ? t('chats.list.unreadWithCount', { count: unreadCount })
        : t('chats.list.unread'),
    },
    { value: roleFilter, label: t(`chats.list.${roleFilter}`) },
  ];
  const openNewChat = (): void => navigation.navigate('NewChat');

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  function renderEmptyState(): ReactElement {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="chat-outline"
          title={t('chats.list.emptyTitle')}
          message={t(isEmployer ? 'chats.list.emptyEmployerMessage' : 'chats.list.emptyMessage')}
          action={{ label: t('chats.list.start'), onPress: openNewChat }}
        />
      );
    }
    const isAllRead = filter === 'unread' && !isSearching;
    return (
      <EmptyState
        icon={isAllRead ? 'check-all' : 'magnify'}
        title={t(isAllRead ? 'chats.list.allReadTitle' : 'chats.list.noMatchesTitle')}
        message={t(isAllRead ? 'chats.list.allReadMessage' : 'chats.list.noMatchesMessage')}
        action={{ label: t('chats.list.showAll'), onPress: clearFilters }}
      />
    );
  }

  return (
    <Screen
      isTabRoot
      title={t('navigation.tabs.Chats')}
      actions={
        <>
          <IconButton
            icon="square-edit-outline"
            variant="outlined"
            isRound
            accessibilityLabel={t('chats.list.newChat')}
            onPress={openNewChat}
          />
          <ProfileButton />
        </>
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('chats.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {filterOptions.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={filter === value}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <PaginatedList
        isGrouped
        query={query}
        items={filterChatList(items, filter, searchText)}
        keyExtractor={({ peer }) => peer.id}
        renderItem={(item) => (
          <ChatRow
            item={item}
            onPress={() => navigation.navigate('Conversation', { userId: item.peer.id })}
          />
        )}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
