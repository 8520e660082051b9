import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useRequestDeletionCodeMutation } from '../../queries/auth/mutations';
import { DeletionCodeForm } from './components/DeletionCodeForm';

const CONSEQUENCES = [
  { name: 'profile', icon: 'account-remove-outline' },
  { name: 'activity', icon: 'file-remove-outline' },
  { name: 'chat', icon: 'chat-remove-outline' },
] as const;

export function DeleteAccountScreen({ navigation }: RouteProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { companyId, isSuspended } = useCurrentUser();
  const requestCode = useRequestDeletionCodeMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <DeletionCodeForm onResend={() => requestCode.mutateAsync()} />;
  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          flex
          variant="danger"
          label={t('settings.deletion.requestCode')}
          isLoading={requestCode.isPending}
          onPress={() => requestCode.mutate(undefined, () => setIsCodeSent(true))}
        />
      }
    >
      <ScrollContent>
        <Banner tone="red" icon="alert-outline" message={t('settings.deletion.warning')} />
        <ListGroup>
          {CONSEQUENCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tone="red"
              title={t(`settings.deletion.${name}Title`)}
              subtitle={t(`settings.deletion.${name}Description`)}
              numberOfLines={4}
            />
          ))}
          {isSuspended && (
            <ListRow
              icon="account-lock-outline"
              tone="red"
              title={t('settings.deletion.suspensionTitle')}
              subtitle={t('settings.deletion.suspensionDescription')}
              numberOfLines={4}
            />
          )}
          {companyId !== null && !isSuspended && (
            <ListRow
              icon="domain"
              title={t('settings.deletion.companyTitle')}
              subtitle={t('settings.deletion.companyDescription')}
              numberOfLines={4}
              onPress={() => navigation.navigate('CompanyTeam')}
            />
          )}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
