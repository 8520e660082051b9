import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { GradientHeader } from '../../../components/GradientHeader';
import type { IconName } from '../../../components/Icon';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProfileButton } from '../../../components/ProfileButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';

const STEPS = [
  { name: 'post', icon: 'bullhorn-outline' },
  { name: 'review', icon: 'file-account-outline' },
  { name: 'hire', icon: 'handshake-outline' },
] as const;

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  message: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ChoiceCard({ icon, title, message, isPrimary, onPress }: ChoiceCardProps): ReactElement {
  return (
    <Card accessibilityLabel={title} isSelected={isPrimary} onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} size={52} tone={isPrimary ? 'filled' : 'blue'} />
        <Column flex gap="xxs">
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="footnote" color="secondary">
            {message}
          </AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

/** The console of an employer who belongs to no company. */
export function ConsoleWelcome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <GradientHeader isTabRoot title={t('navigation.tabs.Console')} actions={<ProfileButton />}>
      <Column gap="xs" paddingY="sm">
        <AppText variant="display" color="onPrimary">
          {t('companies.console.welcome.title')}
        </AppText>
        <AppText color="onPrimary">{t('companies.console.welcome.subtitle')}</AppText>
      </Column>
    </GradientHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <ChoiceCard
          isPrimary
          icon="domain-plus"
          title={t('companies.console.welcome.createTitle')}
          message={t('companies.console.welcome.createMessage')}
          onPress={() => navigation.navigate('CompanyForm')}
        />
        <ChoiceCard
          icon="account-key-outline"
          title={t('companies.console.welcome.joinTitle')}
          message={t('companies.console.welcome.joinMessage')}
          onPress={() => navigation.navigate('JoinCompany')}
        />
        <Section title={t('companies.console.welcome.stepsTitle')}>
          <ListGroup>
            {STEPS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone="neutral"
                title={t(`companies.console.welcome.steps.${name}.title`)}
                subtitle={t(`companies.console.welcome.steps.${name}.message`)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
