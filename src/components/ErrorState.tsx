import type { ErrorCode } from '@garaa/domain/common/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/core/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error?: unknown;
  /** Names the cause when nothing was thrown, such as `not_found` for a missing document. */
  code?: ErrorCode;
  onRetry?: () => unknown;
  isCompact?: boolean;
}

export function ErrorState({
  error,
  code = getErrorCode(error),
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const action = onRetry && { label: t('common.retry'), onPress: () => void onRetry() };
  const stateProps = { message: t(`errors.${code}`), isCompact };

  switch (code) {
    case 'offline':
      return (
        <EmptyState
          isCompact={isCompact}
          icon="wifi-off"
          tone="amber"
          title={t('common.errorState.offlineTitle')}
          message={t('common.errorState.offlineMessage')}
          action={action}
        />
      );
    case 'not_found':
      return (
        <EmptyState
          {...stateProps}
          icon="file-search-outline"
          title={t('common.errorState.notFoundTitle')}
        />
      );
    case 'forbidden':
      return (
        <EmptyState
          {...stateProps}
          icon="lock-outline"
          title={t('common.errorState.forbiddenTitle')}
          action={action}
        />
      );
    default:
      return (
        <EmptyState
          {...stateProps}
          icon="cloud-alert-outline"
          tone="red"
          title={t('common.errorState.title')}
          action={action}
        />
      );
  }
}
