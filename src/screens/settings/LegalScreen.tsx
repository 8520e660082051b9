import { POLICY_VERSION } from '@garaa/domain/auth/onboarding';
import { formatDay } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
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
        {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, body }, index) => (
          <Card key={heading} gap="md">
            <Row gap="md">
              <IconTile text={String(index + 1)} size={32} />
              <AppText flex role="heading" variant="subheading">
                {heading}
              </AppText>
            </Row>
            {body.split('\n').map((paragraph) => (
              <AppText key={paragraph} color="secondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
