import { formatPhone } from '@garaa/domain/users/phone';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useAccountQuery } from '../../../queries/users/account';

export function PhoneRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccountQuery().data;
  return (
    <ListRow
      icon="phone-outline"
      title={t('profile.form.phone')}
      subtitle={account && (account.phone ? formatPhone(account.phone) : t('profile.noPhone'))}
      onPress={() => navigation.navigate('ProfileForm')}
    />
  );
}
