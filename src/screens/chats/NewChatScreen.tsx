import type { Person } from '@garaa/domain/profile/connection';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { PersonRow } from '../../components/profile/PersonRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { getUserSubtitle } from '../../i18n/profileText';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useCachePeer } from '../../queries/chats/usePeer';
import { useConnectionsQuery } from '../../queries/profile/connections';
import { usePeopleSearchQuery } from '../../queries/profile/people';

interface PersonListProps {
  onSelect: (person: Person) => void;
}

export function NewChatScreen({ navigation }: RouteProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const cachePeer = useCachePeer();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  function openConversation(person: Person): void {
    cachePeer(person);
    navigation.replace('Conversation', { userId: person.id });
  }

  return (
    <Screen
      title={t('chats.newChat.title')}
      toolbar={
        <SearchField
          placeholder={t('chats.newChat.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
    >
      {searchText === '' ? (
        <ConnectionList onSelect={openConversation} />
      ) : (
        <SearchResultList searchText={searchText} onSelect={openConversation} />
      )}
    </Screen>
  );
}

function ConnectionList({ onSelect }: PersonListProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useConnectionsQuery();
  const people = query.data ?? [];
  return (
    <PaginatedList
      isGrouped
      query={query}
      items={people}
      keyExtractor={({ id }) => id}
      header={people.length > 0 && <SectionHeader title={t('chats.newChat.connections')} />}
      renderItem={(person) => <PersonRow person={person} onPress={() => onSelect(person)} />}
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t('chats.newChat.emptyTitle')}
          message={t('chats.newChat.emptyMessage')}
          action={{
            label: t('chats.newChat.findPeople'),
            onPress: () => openTab('Network', { section: 'people' }),
          }}
        />
      }
    />
  );
}

function SearchResultList({
  searchText,
  onSelect,
}: PersonListProps & { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const { query, people } = usePeopleSearchQuery(searchText);
  return (
    <PaginatedList
      isGrouped
      query={query}
      items={people}
      keyExtractor={({ id }) => id}
      renderItem={(user) => (
        <PersonRow person={user} subtitle={getUserSubtitle(user)} onPress={() => onSelect(user)} />
      )}
      empty={
        <EmptyState
          icon="magnify"
          title={t('chats.newChat.noMatchesTitle')}
          message={t('chats.newChat.noMatchesMessage')}
        />
      }
    />
  );
}
