import { typedSalarySchema } from '@garaa/domain/companies/salaryInput';
import { SALARY_PERIODS } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FormChipsField } from '../../../components/form/FormChipsField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { formatSalary } from '../../../i18n/vacancyText';
import { FormSection } from './FormSection';

// The default keyboard, because an amount may be typed with a word: `1.5 сая`.
const AMOUNT_FIELD_PROPS = { isOptional: true, suffix: '₮', autoCorrect: false } as const;

export function SalaryFields(): ReactElement {
  const { t } = useTranslation();
  const salary = typedSalarySchema.safeParse(useFormField('salary').value).data;
  const periodOptions = SALARY_PERIODS.map((value) => ({
    value,
    label: t(`companies.vacancyForm.salary.periods.${value}`),
  }));
  return (
    <FormSection icon="cash" title={t('companies.vacancyForm.salary.title')}>
      <FormChipsField
        name="salary.salaryPeriod"
        label={t('companies.vacancyForm.salary.period')}
        options={periodOptions}
      />
      <FormTextField
        {...AMOUNT_FIELD_PROPS}
        name="salary.salaryMin"
        label={t('companies.vacancyForm.salary.min')}
        hint={t('companies.vacancyForm.salary.hint')}
      />
      <FormTextField
        {...AMOUNT_FIELD_PROPS}
        name="salary.salaryMax"
        label={t('companies.vacancyForm.salary.max')}
      />
      {salary && (
        <Banner
          tone="green"
          icon="eye-outline"
          message={t('companies.vacancyForm.salary.shownAs', { salary: formatSalary(salary) })}
        />
      )}
    </FormSection>
  );
}
