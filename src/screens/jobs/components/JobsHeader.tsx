import { CAPITAL_CODE, CITIES } from '@garaa/domain/common/locations';
import { listActiveFilters, MAX_QUERY_LENGTH } from '@garaa/domain/jobs/filters';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { IconLabel } from '../../../components/IconLabel';
import { SearchField } from '../../../components/SearchField';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import type { FilterProps } from './filterProps';

const ACTION_STYLE = { variant: 'onGradient', isRound: true } as const;

interface JobsHeaderProps extends FilterProps {
  searchFieldRef: Ref<TextInput>;
  isCollapsed: boolean;
  onSubmit: () => void;
  onOpenFilters: () => void;
}

export function JobsHeader({
  searchFieldRef,
  isCollapsed,
  filters,
  onChange,
  onSubmit,
  onOpenFilters,
}: JobsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const filterCity = filters.districts.length > 0 ? CAPITAL_CODE : filters.city;
  const activeFilters = listActiveFilters(filters);
  const alertParams = activeFilters.length > 0 ? { filters: JSON.stringify(filters) } : undefined;

  return (
    <GradientHeader
      isTabRoot
      isCollapsed={isCollapsed}
      title={t('jobs.search.title')}
      subtitle={
        <IconLabel
          icon="map-marker"
          variant="caption"
          color="onPrimary"
          label={filterCity ? CITIES[filterCity].name : t('jobs.search.filters.allCities')}
        />
      }
      actions={
        <>
          {role === 'student' && (
            <IconButton
              {...ACTION_STYLE}
              icon="file-check-outline"
              accessibilityLabel={t('jobs.search.applications')}
              onPress={() => navigation.navigate('Applications')}
            />
          )}
          <IconButton
            {...ACTION_STYLE}
            icon="heart-outline"
            accessibilityLabel={t('jobs.saved.title')}
            onPress={() => navigation.navigate('SavedJobs')}
          />
          <IconButton
            {...ACTION_STYLE}
            icon="bell-plus-outline"
            accessibilityLabel={t('jobs.alerts.title')}
            onPress={() => navigation.navigate('JobAlerts', alertParams)}
          />
        </>
      }
    >
      <SearchField
        ref={searchFieldRef}
        placeholder={t('jobs.search.placeholder')}
        value={filters.query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={(query) => onChange({ ...filters, query })}
        onSubmit={onSubmit}
        action={
          <IconButton
            icon="tune-variant"
            variant="filled"
            accessibilityLabel={t('jobs.search.filters.title')}
            badgeCount={activeFilters.filter((name) => name !== 'query').length}
            onPress={onOpenFilters}
          />
        }
      />
    </GradientHeader>
  );
}
