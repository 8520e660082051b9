import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/metrics';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap justify="center" gap="none" style={{ columnGap: spacing.lg }}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          variant="text"
          size="small"
          label={t(`legal.${page}.title`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Row>
  );
}
