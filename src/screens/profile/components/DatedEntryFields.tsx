import {
  MAX_CV_DESCRIPTION_LENGTH,
  MAX_CV_TITLE_LENGTH,
  type CvSection,
} from '@garaa/domain/profile/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormSwitchField } from '../../../components/form/FormSwitchField';
import { FormTextField } from '../../../components/form/FormTextField';

interface DatedEntryFieldsProps {
  section: Exclude<CvSection, 'skill'>;
  isOngoing: boolean;
}

export function DatedEntryFields({ section, isOngoing }: DatedEntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="organisation"
        isOptional
        label={t(`profile.cv.sections.${section}.organisationLabel`)}
        placeholder={t(`profile.cv.sections.${section}.organisationPlaceholder`)}
        maxLength={MAX_CV_TITLE_LENGTH}
      />
      <FormDateField name="startDate" label={t('profile.cv.form.startDate')} />
      <FormSwitchField name="isOngoing" label={t(`profile.cv.sections.${section}.ongoingLabel`)} />
      {!isOngoing && <FormDateField name="endDate" label={t('profile.cv.form.endDate')} />}
      <FormTextField
        name="description"
        isOptional
        multiline
        label={t('profile.cv.form.description')}
        placeholder={t(`profile.cv.sections.${section}.descriptionPlaceholder`)}
        maxLength={MAX_CV_DESCRIPTION_LENGTH}
      />
    </>
  );
}
