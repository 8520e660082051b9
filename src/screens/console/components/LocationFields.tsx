import {
  CAPITAL_CODE,
  CITIES,
  districtCodeSchema,
  DISTRICTS,
  type CityCode,
  type DistrictCode,
} from '@garaa/domain/common/locations';
import type { LocationInput } from '@garaa/domain/companies/locationInput';
import { MAX_ADDRESS_LENGTH } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CITY_OPTIONS } from '../../../components/form/cityOptions';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { FormSection } from './FormSection';
import { PinField } from './PinField';

const DISTRICT_OPTIONS = districtCodeSchema.options.map((code) => ({
  value: code,
  label: DISTRICTS[code].name,
}));

/** The section of a form whose `location` value is a LocationInput. */
export function LocationFields(): ReactElement {
  const { t } = useTranslation();
  const { value: location, setValue } = useFormField<LocationInput>('location');
  const { lat, lng } = location.district ? DISTRICTS[location.district] : CITIES[location.city];

  function changeCity(city: CityCode): void {
    if (city !== location.city) setValue({ ...location, city, district: null, pin: null });
  }

  // A pin left in the previous district would give students a wrong distance.
  function changeDistrict(district: DistrictCode): void {
    if (location.district && district !== location.district) {
      setValue({ ...location, district, pin: null });
    }
  }

  return (
    <FormSection icon="map-marker-outline" title={t('companies.location.title')}>
      <FormSelectField
        name="location.city"
        label={t('companies.location.city')}
        options={CITY_OPTIONS}
        onChange={changeCity}
      />
      {location.city === CAPITAL_CODE && (
        <FormSelectField
          name="location.district"
          label={t('companies.location.district')}
          options={DISTRICT_OPTIONS}
          onChange={changeDistrict}
        />
      )}
      <FormTextField
        name="location.address"
        label={t('companies.location.address')}
        placeholder={t('companies.location.addressPlaceholder')}
        maxLength={MAX_ADDRESS_LENGTH}
      />
      <PinField name="location.pin" defaultCenter={{ lat, lng }} />
    </FormSection>
  );
}
