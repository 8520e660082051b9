import type { LocalPhoto } from '@garaa/domain/media/media';
import { profileFormSchema } from '@garaa/domain/profile/forms';
import { formatPhone } from '@garaa/domain/users/phone';
import { MAX_DISPLAY_NAME_LENGTH, MAX_HEADLINE_LENGTH } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CITY_OPTIONS } from '../../../components/form/cityOptions';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { AvatarField } from '../../../components/profile/AvatarField';
import { showToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useMediaUpload } from '../../../queries/media/useMediaUpload';
import { useUpdateAccountMutation, useUpdateUserMutation } from '../../../queries/users/account';

export function ProfileForm({ savedPhone }: { savedPhone: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const audience = user.role === 'student' ? 'student' : 'staff';
  const updateUser = useUpdateUserMutation();
  const updateAccount = useUpdateAccountMutation();
  const { uploadFile, progress } = useMediaUpload('avatar');
  // Uploaded on save, so that a discarded form leaves no file on the server.
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [isAvatarRemoved, setIsAvatarRemoved] = useState(false);
  // Not a form value: an avatar replaced meanwhile is deleted, so its key must not be written back.
  const keptAvatarKey = isAvatarRemoved ? null : user.avatarKey;

  const form = useZodForm({
    schema: profileFormSchema,
    initialValues: {
      displayName: user.displayName,
      headline: user.headline ?? '',
      city: user.city,
      phone: savedPhone ? formatPhone(savedPhone) : '',
    },
    async onSubmit({ phone, ...changes }) {
      const avatarKey = photo ? await uploadFile(photo) : keptAvatarKey;
      await updateUser.mutateAsync({ ...changes, avatarKey });
      await updateAccount.mutateAsync({ phone });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('profile.edit')}
      submitLabel={t('common.save')}
      hasUnsavedInput={form.dirty || photo !== null || isAvatarRemoved}
    >
      <AvatarField
        name={form.values.displayName || user.displayName}
        mediaKey={keptAvatarKey}
        photo={photo}
        progress={progress}
        isDisabled={form.isSubmitting}
        onPick={setPhoto}
        onRemove={() => {
          setPhoto(null);
          setIsAvatarRemoved(true);
        }}
      />
      <FormTextField
        name="displayName"
        label={t('profile.form.displayName')}
        hint={t('profile.form.displayNameHint')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        name="headline"
        isOptional
        label={t('profile.form.headline')}
        placeholder={t(`profile.form.headlinePlaceholders.${audience}`)}
        maxLength={MAX_HEADLINE_LENGTH}
      />
      <FormSelectField
        name="city"
        icon="map-marker-outline"
        label={t('profile.form.city')}
        options={CITY_OPTIONS}
      />
      <FormTextField
        name="phone"
        isOptional
        icon="phone-outline"
        label={t('profile.form.phone')}
        placeholder={t('profile.form.phonePlaceholder')}
        hint={t(`profile.form.phoneHints.${audience}`)}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
