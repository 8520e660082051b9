import { POLICY_VERSION } from '@garaa/domain/auth/onboarding';
import { formatDay } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';

const legalPageSchema = z.enum(['terms', 'privacy', 'credits']).catch('terms');
export type LegalPage = z.infer<typeof legalPageSchema>;

export function LegalScreen({ route }: RouteProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const page = legalPageSchema.parse(route.params.page);
  return (
    <Screen
      title={t(`legal.${page}.title`)}
      subtitle={t('legal.version', { date: formatDay(POLICY_VERSION) })}
    >
      <ScrollContent>
        {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, body }) => (
          <Card key={heading} title={heading}>
            <AppText color="secondary" selectable>
              {body}
            </AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
