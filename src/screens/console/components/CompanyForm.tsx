import type { CityCode } from '@garaa/domain/common/locations';
import {
  MAX_COMPANY_DESCRIPTION_LENGTH,
  MAX_COMPANY_NAME_LENGTH,
  sizeRangeSchema,
  type Company,
} from '@garaa/domain/companies/company';
import { companyInputSchema, type CompanyInput } from '@garaa/domain/companies/companyInput';
import { toLocationInput } from '@garaa/domain/companies/locationInput';
import type { LocalPhoto } from '@garaa/domain/media/media';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FormChipsField } from '../../../components/form/FormChipsField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { AvatarField } from '../../../components/profile/AvatarField';
import { showToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useSaveCompanyMutation } from '../../../queries/companies/companies';
import { useNewId } from '../../../queries/core/useNewId';
import { useMediaUpload } from '../../../queries/media/useMediaUpload';
import { LocationFields } from './LocationFields';

const SIZE_OPTIONS = sizeRangeSchema.options.map((value) => ({ value, label: value }));

function createBlankValues(companyId: string, city: CityCode): CompanyInput {
  return {
    companyId,
    name: '',
    description: '',
    sizeRange: '1-10',
    location: { city, district: null, address: '', pin: null },
    logoKey: null,
  };
}

function toValues(company: Company): CompanyInput {
  const { id, name, description, sizeRange, logoKey } = company;
  return {
    companyId: id,
    name,
    description,
    sizeRange,
    location: toLocationInput(company),
    logoKey,
  };
}

/** Edits `company`, or creates one when it is null. */
export function CompanyForm({ company }: { company: Company | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city } = useCurrentUser();
  const saveCompany = useSaveCompanyMutation();
  const { uploadFile, progress } = useMediaUpload('logo');
  const newCompanyId = useNewId();
  const [logo, setLogo] = useState<LocalPhoto | null>(null);

  const form = useZodForm({
    schema: companyInputSchema,
    initialValues: company ? toValues(company) : createBlankValues(newCompanyId, city),
    async onSubmit(input) {
      const logoKey = logo ? await uploadFile(logo) : input.logoKey;
      await saveCompany.mutateAsync({ ...input, logoKey });
      showToast(t(company ? 'common.saved' : 'companies.form.created'));
      navigation.goBack();
    },
  });
  const { name, logoKey } = form.values;

  function removeLogo(): void {
    setLogo(null);
    void form.setFieldValue('logoKey', null);
  }

  return (
    <FormScreen
      form={form}
      backIcon="close"
      title={t(company ? 'companies.form.editTitle' : 'companies.form.createTitle')}
      submitLabel={t(company ? 'common.save' : 'companies.form.create')}
      hasUnsavedInput={form.dirty || logo !== null}
    >
      <AvatarField
        isLogo
        name={name}
        mediaKey={logoKey}
        photo={logo}
        progress={progress}
        isDisabled={form.isSubmitting}
        onPick={setLogo}
        onRemove={removeLogo}
      />
      <FormTextField
        name="name"
        label={t('companies.form.name')}
        placeholder={t('companies.form.namePlaceholder')}
        maxLength={MAX_COMPANY_NAME_LENGTH}
        autoCapitalize="words"
      />
      {company?.isVerified && name.trim() !== company.name && (
        <Banner tone="amber" message={t('companies.form.renameWarning')} />
      )}
      <FormTextField
        multiline
        name="description"
        label={t('companies.form.description')}
        placeholder={t('companies.form.descriptionPlaceholder')}
        maxLength={MAX_COMPANY_DESCRIPTION_LENGTH}
      />
      <FormChipsField name="sizeRange" label={t('companies.form.size')} options={SIZE_OPTIONS} />
      <LocationFields />
    </FormScreen>
  );
}
