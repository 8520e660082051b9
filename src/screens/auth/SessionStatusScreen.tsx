import type { User } from '@garaa/domain/users/user';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ErrorState } from '../../components/ErrorState';
import { StatusPage } from '../../components/StatusPage';
import { useTheme } from '../../context/ThemeContext';
import { useSignOut } from '../../queries/auth/session';

/** Shown while a signed-in user's document is loading or unreachable. */
export function SessionStatusScreen({
  query,
}: {
  query: UseQueryResult<User | null>;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const signOut = useSignOut();

  if (!query.isPaused && !query.isError) {
    return (
      <StatusPage>
        <Column align="center" gap="xl" testID="skeleton">
          <BrandMark size={72} />
          <ActivityIndicator
            color={colors.primary}
            accessible
            accessibilityLabel={t('common.loading')}
          />
        </Column>
      </StatusPage>
    );
  }
  return (
    <StatusPage>
      <ErrorState
        error={query.error}
        code={query.isPaused ? 'offline' : undefined}
        onRetry={query.refetch}
      />
      <Button variant="text" label={t('settings.signOut')} onPress={signOut} />
    </StatusPage>
  );
}
