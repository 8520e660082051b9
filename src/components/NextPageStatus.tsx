import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getErrorMessage } from '../i18n';
import { Banner } from './Banner';
import type { PaginatedQueryState } from './queryState';

export function NextPageStatus({ query }: { query: PaginatedQueryState }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
      />
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="red"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.fetchNextPage?.() }}
    />
  );
}
