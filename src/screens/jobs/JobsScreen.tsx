import { CITIES } from '@garaa/domain/common/locations';
import { EMPTY_FILTERS } from '@garaa/domain/jobs/filters';
import type { SortName } from '@garaa/domain/jobs/sortVacancies';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import type { TabRouteProps } from '../../navigation/types';
import { useStableCallback } from '../../queries/core/useStableCallback';
import { useDevicePosition } from '../../queries/jobs/useDevicePosition';
import { useRecentSearches } from '../../queries/jobs/useRecentSearches';
import { useVacancySearch } from '../../queries/jobs/useVacancySearch';
import { FilterChips } from './components/FilterChips';
import { FilterSheet } from './components/FilterSheet';
import { JobsHeader } from './components/JobsHeader';
import { RecentSearches } from './components/RecentSearches';
import { ResultList } from './components/ResultList';
import { ResultMap } from './components/ResultMap';
import { ResultToolbar } from './components/ResultToolbar';
import { parseFiltersParam } from './parseFiltersParam';

export function JobsScreen({ navigation, route }: TabRouteProps<'Jobs'>): ReactElement {
  const { city } = useCurrentUser();
  const { VacancyMap } = useServices();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [sortName, setSortName] = useState<SortName>('newest');
  const [isMapVisible, setIsMapVisible] = useState(false);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const searchFieldRef = useRef<TextInput>(null);
  const [isListScrolled, setIsListScrolled] = useState(false);
  const { addQuery } = useRecentSearches();

  const { coordinates, requestPosition } = useDevicePosition();
  const origin = coordinates ?? CITIES[city];
  const search = useVacancySearch(filters, sortName, origin);
  const cardProps = {
    origin: sortName === 'nearest' ? origin : coordinates,
    onOpen: () => addQuery(filters.query),
  };

  const changeSort = useStableCallback((nextSortName: SortName) => {
    setSortName(nextSortName);
    setIsMapVisible(false);
    if (nextSortName === 'nearest') requestPosition();
  });

  function toggleMap(): void {
    setIsMapVisible(!isMapVisible);
    if (!isMapVisible && VacancyMap) requestPosition();
  }

  const action = route.params?.action;
  useEffect(() => {
    if (action === undefined) return;
    if (action === 'search') searchFieldRef.current?.focus();
    if (action === 'nearest') changeSort('nearest');
    navigation.setParams({ action: undefined });
  }, [action, changeSort, navigation]);

  const showSearch = useStableCallback((json: string) => {
    setFilters(parseFiltersParam(json) ?? filters);
    setIsMapVisible(false);
  });
  const filtersJson = route.params?.filters;
  useEffect(() => {
    if (filtersJson === undefined) return;
    showSearch(filtersJson);
    navigation.setParams({ filters: undefined });
  }, [filtersJson, navigation, showSearch]);

  const controls = (
    <>
      {!isMapVisible && filters.query === '' && (
        <RecentSearches onSelect={(query) => setFilters({ ...filters, query })} />
      )}
      <FilterChips filters={filters} onChange={setFilters} />
      <ResultToolbar
        resultCount={search.data?.vacancies.length}
        sortName={sortName}
        onSortChange={changeSort}
        isMapVisible={isMapVisible}
        onToggleMap={toggleMap}
      />
    </>
  );

  return (
    <Screen
      header={
        <JobsHeader
          searchFieldRef={searchFieldRef}
          isCollapsed={isMapVisible || isListScrolled}
          filters={filters}
          onChange={setFilters}
          onSubmit={() => addQuery(filters.query)}
          onOpenFilters={() => setIsFilterSheetVisible(true)}
        />
      }
    >
      {isMapVisible ? (
        <ResultMap
          search={search}
          filters={filters}
          controls={controls}
          cardProps={cardProps}
          onShowList={toggleMap}
        />
      ) : (
        <ResultList
          search={search}
          filters={filters}
          sortName={sortName}
          controls={controls}
          cardProps={cardProps}
          onFiltersChange={setFilters}
          onScrolledChange={setIsListScrolled}
        />
      )}
      {isFilterSheetVisible && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFilterSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
