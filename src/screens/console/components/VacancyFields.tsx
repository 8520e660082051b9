import { SHIFTS, WEEKDAYS } from '@garaa/domain/jobs/schedule';
import {
  MAX_REQUIREMENT_COUNT,
  MAX_VACANCY_DESCRIPTION_LENGTH,
  MAX_VACANCY_TITLE_LENGTH,
  VACANCY_TYPES,
} from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipsField } from '../../../components/form/FormChipsField';
import { FormListField } from '../../../components/form/FormListField';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import type { SelectOption } from '../../../components/SegmentedControl';
import { DeadlineField } from './DeadlineField';
import { FormSection } from './FormSection';
import { LocationFields } from './LocationFields';
import { SalaryFields } from './SalaryFields';

export function VacancyFields({
  contactOptions,
}: {
  contactOptions: SelectOption<string>[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="title"
        label={t('companies.vacancyForm.title')}
        placeholder={t('companies.vacancyForm.titlePlaceholder')}
        maxLength={MAX_VACANCY_TITLE_LENGTH}
      />
      <FormChipsField
        name="type"
        label={t('companies.vacancyForm.type')}
        options={VACANCY_TYPES.map((value) => ({ value, label: t(`jobs.types.${value}`) }))}
      />
      <FormTextField
        multiline
        name="description"
        label={t('companies.vacancyForm.description')}
        placeholder={t('companies.vacancyForm.descriptionPlaceholder')}
        maxLength={MAX_VACANCY_DESCRIPTION_LENGTH}
      />
      <FormListField
        isCompact
        isOptional
        name="requirements"
        label={t('companies.vacancyForm.requirements')}
        itemLabel={t('companies.vacancyForm.requirements')}
        addLabel={t('companies.vacancyForm.addRequirement')}
        maxCount={MAX_REQUIREMENT_COUNT}
        createItem={() => ''}
        renderItem={(name, _index, label, isAdded) => (
          <FormTextField
            isLabelHidden
            name={name}
            label={label}
            placeholder={t('companies.vacancyForm.requirementPlaceholder')}
            autoFocus={isAdded}
            multiline
            submitBehavior="blurAndSubmit"
            style={{ minHeight: 0 }}
          />
        )}
      />
      <SalaryFields />
      <FormSection icon="clock-outline" title={t('companies.vacancyForm.schedule.title')}>
        <FormChipsField
          isOptional
          name="weekdays"
          label={t('companies.vacancyForm.schedule.weekdays')}
          options={WEEKDAYS.map((value) => ({ value, label: t(`jobs.weekdayNames.${value}`) }))}
        />
        <FormChipsField
          isOptional
          name="shifts"
          label={t('companies.vacancyForm.schedule.shifts')}
          hint={t('companies.vacancyForm.schedule.hint')}
          options={SHIFTS.map((value) => ({ value, label: t(`jobs.shifts.${value}`) }))}
        />
      </FormSection>
      <LocationFields />
      <FormSection icon="inbox-arrow-down-outline" title={t('companies.vacancyForm.applications')}>
        <FormSelectField
          name="contactUserId"
          icon="account-outline"
          label={t('companies.vacancyForm.contact')}
          hint={t('companies.vacancyForm.contactHint')}
          options={contactOptions}
        />
        <DeadlineField />
      </FormSection>
    </>
  );
}
