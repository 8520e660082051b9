import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useAccountQuery } from '../../queries/users/account';
import { ProfileForm } from './components/ProfileForm';

export function ProfileFormScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccountQuery();
  if (query.data) return <ProfileForm savedPhone={query.data.phone} />;
  return (
    <Screen title={t('profile.edit')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
