import {
  CAPITAL_CODE,
  CITIES,
  cityCodeSchema,
  districtCodeSchema,
  DISTRICTS,
  type CityCode,
} from '@garaa/domain/common/locations';
import { MIN_SALARY_OPTIONS, type FacetCounts } from '@garaa/domain/jobs/facets';
import { SHIFTS } from '@garaa/domain/jobs/schedule';
import { VACANCY_TYPES } from '@garaa/domain/jobs/vacancy';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { Column } from '../../../components/Column';
import { Divider } from '../../../components/Divider';
import { formatMinSalary } from '../../../i18n/filterText';
import { toggleValue, type FilterProps } from './filterProps';

interface PaneProps extends FilterProps {
  /** Undefined until the index has loaded. */
  counts: FacetCounts | undefined;
}

function getCount<Value>(counts: Map<Value, number> | undefined, value: Value): number | undefined {
  return counts && (counts.get(value) ?? 0);
}

function FilterOption({
  count,
  ...rowProps
}: ComponentProps<typeof CheckboxRow> & { count?: number }): ReactElement {
  return (
    <CheckboxRow
      {...rowProps}
      trailing={
        <AppText variant="footnote" color="secondary" style={{ flexShrink: 0 }}>
          {count}
        </AppText>
      }
    />
  );
}

export function TypePane({ filters, onChange, counts }: PaneProps): ReactElement[] {
  const { t } = useTranslation();
  return VACANCY_TYPES.map((type) => (
    <FilterOption
      key={type}
      label={t(`jobs.types.${type}`)}
      count={getCount(counts?.types, type)}
      isChecked={filters.types.includes(type)}
      onChange={() => onChange({ ...filters, types: toggleValue(filters.types, type) })}
    />
  ));
}

/** One city, or any number of the capital's districts. */
export function LocationPane({ filters, onChange, counts }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const renderCity = (city: CityCode): ReactElement => (
    <FilterOption
      key={city}
      role="radio"
      label={CITIES[city].name}
      count={getCount(counts?.cities, city)}
      isChecked={filters.city === city}
      onChange={() => onChange({ ...filters, city, districts: [] })}
    />
  );
  return (
    <>
      <FilterOption
        role="radio"
        label={t('jobs.search.filters.allCities')}
        isChecked={filters.city === null && filters.districts.length === 0}
        onChange={() => onChange({ ...filters, city: null, districts: [] })}
      />
      {renderCity(CAPITAL_CODE)}
      <PaneHeading title={t('jobs.search.filters.districts')} />
      {districtCodeSchema.options.map((district) => (
        <FilterOption
          key={district}
          label={DISTRICTS[district].name}
          count={getCount(counts?.districts, district)}
          isChecked={filters.districts.includes(district)}
          onChange={() =>
            onChange({
              ...filters,
              city: null,
              districts: toggleValue(filters.districts, district),
            })
          }
        />
      ))}
      <PaneHeading title={t('jobs.search.filters.aimags')} />
      {cityCodeSchema.options.filter((city) => city !== CAPITAL_CODE).map(renderCity)}
    </>
  );
}

export function SalaryPane({ filters, onChange, counts }: PaneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {[null, ...MIN_SALARY_OPTIONS].map((minSalary) => (
        <FilterOption
          key={minSalary ?? 0}
          role="radio"
          label={
            minSalary === null ? t('jobs.search.filters.anySalary') : formatMinSalary(minSalary)
          }
          count={minSalary === null ? undefined : getCount(counts?.minSalaries, minSalary)}
          isChecked={filters.minSalary === minSalary}
          onChange={() => onChange({ ...filters, minSalary })}
        />
      ))}
      <Column paddingY="sm">
        <AppText variant="caption" color="secondary">
          {t('jobs.search.filters.salaryHelp')}
        </AppText>
      </Column>
    </>
  );
}

interface SchedulePaneProps extends PaneProps {
  hasAvailability: boolean;
  /** Undefined for a role that has no free time to match. */
  onEditAvailability: (() => void) | undefined;
}

export function SchedulePane({
  filters,
  onChange,
  counts,
  hasAvailability,
  onEditAvailability,
}: SchedulePaneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {SHIFTS.map((shift) => (
        <FilterOption
          key={shift}
          label={t(`jobs.shifts.${shift}`)}
          count={getCount(counts?.shifts, shift)}
          isChecked={filters.shifts.includes(shift)}
          onChange={() => onChange({ ...filters, shifts: toggleValue(filters.shifts, shift) })}
        />
      ))}
      {onEditAvailability && (
        <>
          <PaneHeading title={t('jobs.availability.title')} />
          <FilterOption
            label={t('jobs.search.filters.fitsFreeTime')}
            count={hasAvailability ? counts?.fitsFreeTimeCount : undefined}
            isChecked={filters.fitsFreeTime}
            onChange={(fitsFreeTime) => {
              onChange({ ...filters, fitsFreeTime });
              if (fitsFreeTime && !hasAvailability) onEditAvailability();
            }}
          />
          <Button
            variant="tonal"
            size="small"
            label={t(
              hasAvailability
                ? 'jobs.search.filters.editAvailability'
                : 'jobs.search.filters.fillAvailability',
            )}
            onPress={onEditAvailability}
          />
        </>
      )}
    </>
  );
}

function PaneHeading({ title }: { title: string }): ReactElement {
  return (
    <Column gap="md" paddingY="xs">
      <Divider />
      <AppText role="heading" variant="caption" weight="medium" color="secondary">
        {title}
      </AppText>
    </Column>
  );
}
