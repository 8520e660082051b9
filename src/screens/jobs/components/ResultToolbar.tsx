import { sortNameSchema, type SortName } from '@garaa/domain/jobs/sortVacancies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SelectSheet } from '../../../components/SelectSheet';

interface ResultToolbarProps {
  /** Undefined until the index has loaded. */
  resultCount: number | undefined;
  sortName: SortName;
  onSortChange: (sortName: SortName) => void;
  isMapVisible: boolean;
  onToggleMap: () => void;
}

export function ResultToolbar({
  resultCount,
  sortName,
  onSortChange,
  isMapVisible,
  onToggleMap,
}: ResultToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const sortLabel = t(`jobs.search.sorts.${sortName}`);
  return (
    <Row gap="xs">
      <AppText flex variant="label" accessibilityLiveRegion="polite">
        {resultCount !== undefined && t('jobs.search.resultCount', { count: resultCount })}
      </AppText>
      {isMapVisible ? (
        <Chip
          icon="format-list-bulleted"
          label={t('jobs.search.map.list')}
          accessibilityLabel={t('jobs.search.map.showList')}
          onPress={onToggleMap}
        />
      ) : (
        <>
          <Chip
            icon="swap-vertical"
            label={sortLabel}
            accessibilityLabel={t('jobs.search.sortLabel', { sort: sortLabel })}
            onPress={() => setIsSortSheetVisible(true)}
          />
          <IconButton
            icon="map-outline"
            variant="outlined"
            accessibilityLabel={t('jobs.search.map.show')}
            onPress={onToggleMap}
          />
        </>
      )}
      <SelectSheet
        isVisible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
        title={t('jobs.search.sort')}
        options={sortNameSchema.options.map((value) => ({
          value,
          label: t(`jobs.search.sorts.${value}`),
        }))}
        value={sortName}
        onChange={onSortChange}
      />
    </Row>
  );
}
