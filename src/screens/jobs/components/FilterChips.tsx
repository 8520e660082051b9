import { listActiveFilters, removeFilter } from '@garaa/domain/jobs/filters';
import { VACANCY_TYPES } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { formatFilter } from '../../../i18n/filterText';
import type { FilterProps } from './filterProps';

/** One chip for each vacancy type, and under them one that removes each filter of the sheet. */
export function FilterChips({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const sheetFilters = listActiveFilters(filters).filter(
    (name) => name !== 'query' && name !== 'types',
  );
  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={filters.types.length === 0}
          onPress={() => onChange(removeFilter(filters, 'types'))}
        />
        {VACANCY_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`jobs.types.${type}`)}
            isSelected={filters.types.includes(type)}
            onPress={() =>
              onChange({
                ...filters,
                types: filters.types.includes(type)
                  ? filters.types.filter((other) => other !== type)
                  : [type],
              })
            }
          />
        ))}
      </ChipRow>
      {sheetFilters.length > 0 && (
        <ChipRow>
          {sheetFilters.map((name) => {
            const label = formatFilter(filters, name);
            return (
              <Chip
                key={name}
                isSelected
                label={label}
                trailingIcon="close"
                accessibilityLabel={t('jobs.search.filters.remove', { filter: label })}
                onPress={() => onChange(removeFilter(filters, name))}
              />
            );
          })}
        </ChipRow>
      )}
    </>
  );
}
