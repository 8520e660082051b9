import { matchesInflectedText } from '@garaa/domain/search/matchesText';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { PaginatedList } from '../../../components/PaginatedList';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { useClubsQuery } from '../../../queries/network/clubs';
import { ClubCard } from './ClubCard';
import { NoMatches } from './NoMatches';

export function ClubsSection({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const query = useClubsQuery();
  const [isJoinedSelected, setIsJoinedSelected] = useState(false);
  const allClubs = query.data ?? [];
  const joinedClubs = allClubs.filter(({ isJoined }) => isJoined);
  const isJoinedOnly = isJoinedSelected && joinedClubs.length > 0;
  const clubs = (isJoinedOnly ? joinedClubs : allClubs).filter(({ name, category }) =>
    matchesInflectedText(searchText, `${name} ${t(`network.clubs.categories.${category}`)}`),
  );
  const createAction = {
    label: t('network.clubs.create'),
    onPress: () => navigation.navigate('ClubForm'),
  };

  const filters = joinedClubs.length > 0 && (
    <ChipRow wrap>
      <Chip
        label={t('common.all')}
        isSelected={!isJoinedOnly}
        onPress={() => setIsJoinedSelected(false)}
      />
      <Chip
        label={t('network.clubs.joinedFilter', { count: joinedClubs.length })}
        isSelected={isJoinedOnly}
        onPress={() => setIsJoinedSelected(true)}
      />
    </ChipRow>
  );

  return (
    <>
      <PaginatedList
        query={query}
        items={clubs}
        header={filters}
        keyExtractor={({ id }) => id}
        renderItem={(club) => <ClubCard club={club} />}
        hasFloatingButton={isEditor}
        empty={
          allClubs.length > 0 ? (
            <NoMatches title={t('network.clubs.noMatchesTitle')} />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('network.clubs.emptyTitle')}
              message={t('network.clubs.emptyMessage')}
              action={
                isEditor ? createAction : { label: t('network.refresh'), onPress: query.refetch }
              }
            />
          )
        }
      />
      {isEditor && (
        <FloatingActionButton
          accessibilityLabel={createAction.label}
          onPress={createAction.onPress}
        />
      )}
    </>
  );
}
