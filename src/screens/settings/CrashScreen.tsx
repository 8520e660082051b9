import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StatusPage } from '../../components/StatusPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPage>
      <EmptyState
        icon="lifebuoy"
        tone="amber"
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{ label: t('settings.crash.restart'), onPress: () => resetErrorBoundary() }}
      />
    </StatusPage>
  );
}
