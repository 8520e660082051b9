import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/ThemeContext';
import { useIsOnline } from '../queries/core/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { spacing, tones } = useTheme();
  if (useIsOnline()) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      paddingX="lg"
      paddingY="sm"
      style={{ marginTop: spacing.xs, backgroundColor: tones.amber.background }}
    >
      <Icon name="wifi-off" size={16} color="amber" />
      <AppText variant="caption" weight="medium" color="amber">
        {t('common.offlineBanner')}
      </AppText>
    </Row>
  );
}
