import type { Company } from '@garaa/domain/companies/company';
import {
  buildPreviewVacancy,
  vacancyFormSchema,
  type VacancyFormValues,
} from '@garaa/domain/companies/vacancyForm';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { useZodForm } from '../../../components/form/useZodForm';
import { showToast } from '../../../components/toast';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useSaveVacancyMutation } from '../../../queries/companies/vacancies';
import { useContactOptions } from './useContactOptions';
import { VacancyFields } from './VacancyFields';
import { VacancyPreview } from './VacancyPreview';

interface VacancyFormProps {
  title: string;
  company: Company;
  /** The vacancy that is edited or copied. */
  source?: Vacancy;
  isEditing: boolean;
  initialValues: VacancyFormValues;
}

export function VacancyForm({
  title,
  company,
  source,
  isEditing,
  initialValues,
}: VacancyFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveVacancy = useSaveVacancyMutation();
  const contactOptions = useContactOptions(company.id, source);
  const [preview, setPreview] = useState<Vacancy | null>(null);
  const closePreview = (): void => setPreview(null);
  useAndroidBack(preview !== null, closePreview);

  const form = useZodForm({
    schema: vacancyFormSchema,
    initialValues,
    async onSubmit(input) {
      await saveVacancy.mutateAsync(input);
      showToast(t(isEditing ? 'common.saved' : 'companies.vacancyForm.published'));
      navigation.goBack();
    },
  });

  function openPreview(): void {
    const input = vacancyFormSchema.safeParse(form.values).data;
    // Submitting an invalid form sends nothing, and marks the fields to correct.
    if (!input) return void form.submitForm();
    const contact = contactOptions.find(({ value }) => value === input.contactUserId);
    setPreview(buildPreviewVacancy(input, company, contact?.label ?? '', Date.now()));
  }

  const previewLabel = t('companies.vacancyForm.preview.title');
  return (
    <FormScreen
      // Each of the two pages starts scrolled to its top.
      key={preview ? 'preview' : 'fields'}
      form={form}
      title={preview ? previewLabel : title}
      backIcon={preview ? 'arrow-left' : 'close'}
      onBack={preview ? closePreview : undefined}
      submitLabel={t(isEditing ? 'common.save' : 'companies.vacancyForm.publish')}
      secondaryAction={
        <Button
          variant="secondary"
          label={preview ? t('common.edit') : previewLabel}
          isDisabled={form.isSubmitting}
          onPress={preview ? closePreview : openPreview}
        />
      }
    >
      {preview ? (
        <VacancyPreview vacancy={preview} />
      ) : (
        <VacancyFields contactOptions={contactOptions} />
      )}
    </FormScreen>
  );
}
