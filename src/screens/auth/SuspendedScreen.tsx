import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';
import { useSignOut } from '../../queries/auth/session';
import { LegalLinks } from './components/LegalLinks';

export function SuspendedScreen({ navigation }: RouteProps<'Suspended'>): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen isTabRoot>
      <ScrollContent>
        <EmptyState
          icon="account-lock-outline"
          tone="red"
          title={t('auth.session.suspendedTitle')}
          message={t('auth.session.suspendedMessage')}
        />
        <Column gap="md">
          <Button variant="tonal" label={t('settings.signOut')} onPress={signOut} />
          <Button
            variant="danger"
            label={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <LegalLinks />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
