import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageTag } from '../../../components/applications/StageTag';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { formatSalary } from '../../../i18n/vacancyText';
import { useLatestApplication } from '../../../queries/chats/conversations';
import { createStyles } from '../../../theme/createStyles';

interface PinnedVacancyProps {
  vacancy: Vacancy;
  peerId: string;
}

export function PinnedVacancy({ vacancy, peerId }: PinnedVacancyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const application = useLatestApplication(vacancy, peerId);
  const isMember = useCurrentUser().companyId === vacancy.companyId;
  const isClosed = vacancy.status === 'closed';

  function openSubject(): void {
    if (isMember && application) {
      navigation.navigate('ApplicantDetail', { applicationId: application.id }, { pop: true });
    } else {
      navigation.navigate('JobDetail', { vacancyId: vacancy.id });
    }
  }

  return (
    <Card
      isPadded={false}
      style={styles.card}
      accessibilityLabel={t('chats.conversation.pinnedVacancy', { title: vacancy.title })}
      onPress={openSubject}
    >
      <Row gap="md" style={styles.content}>
        <IconTile icon="briefcase-outline" tone={isClosed ? 'neutral' : 'blue'} size={36} />
        <Column flex gap="none">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {vacancy.title}
          </AppText>
          <AppText variant="footnote" color="secondary" numberOfLines={1}>
            {isClosed ? t('chats.conversation.vacancyClosed') : formatSalary(vacancy)}
          </AppText>
        </Column>
        <Column style={styles.stage}>
          {application ? (
            <StageTag stage={application.stage} isForEmployer={isMember} />
          ) : (
            <Icon name="chevron-right" />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // Messages scroll under the rounded corners instead of being cut off below them.
  card: {
    marginTop: spacing.md,
    marginBottom: -spacing.sm,
    marginHorizontal: sizes.gutter,
    zIndex: 1,
  },
  content: { padding: 10 },
  stage: { maxWidth: '42%' },
}));
