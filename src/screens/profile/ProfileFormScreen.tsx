import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/form/FormLoader';
import { useAccountQuery } from '../../queries/users/account';
import { ProfileForm } from './components/ProfileForm';

export function ProfileFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('profile.edit')} backIcon="arrow-left" query={useAccountQuery()}>
      {({ phone }) => <ProfileForm savedPhone={phone} />}
    </FormLoader>
  );
}
