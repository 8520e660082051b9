import { hasApplicantAccess, type Application } from '@garaa/domain/applications/application';
import { formatDate } from '@garaa/domain/common/dates';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { getDisplayName } from '../../../i18n/displayName';
import { useApplicantPhoneMutation } from '../../../queries/applications/applicants';
import { createStyles } from '../../../theme/createStyles';
import { ApplicantIdentity } from './ApplicantIdentity';
import { ApplicantTags } from './ApplicantTags';
import { dialPhone } from './contactActions';

export const ApplicantCard = memo(function ApplicantCard({
  application,
}: {
  application: Application;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [nowMs] = useState(Date.now);
  const { id, userId, vacancyId, stage, applicantHeadline, createdAt } = application;
  const name = getDisplayName(application.applicant);
  const hasAccess = hasApplicantAccess(application, nowMs);
  const openDetail = (): void => navigation.navigate('ApplicantDetail', { applicationId: id });

  const footer = (
    <Row gap="none" style={styles.footer}>
      <AppText variant="footnote" color="secondary" flex>
        {formatDate(createdAt)}
      </AppText>
      {hasAccess && (
        <IconButton
          icon="chat-outline"
          accessibilityLabel={t('applications.applicants.messageName', { name })}
          onPress={() => navigation.navigate('Conversation', { userId, vacancyId })}
        />
      )}
      {/* Calling opens the application, so it is not offered before the CV has been seen. */}
      {hasAccess && stage !== 'submitted' && <CallButton applicationId={id} name={name} />}
      <Button
        variant="text"
        size="small"
        label={t(`applications.applicants.${hasAccess ? 'openCv' : 'openHistory'}`)}
        onPress={openDetail}
        style={styles.openButton}
      />
    </Row>
  );

  return (
    <Card accessibilityLabel={name} onPress={openDetail} footer={footer} testID="applicant-card">
      <ApplicantIdentity application={application} subtitle={applicantHeadline} />
      <ApplicantTags application={application} />
    </Card>
  );
});

function CallButton({
  applicationId,
  name,
}: {
  applicationId: string;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const phoneMutation = useApplicantPhoneMutation();
  return (
    <IconButton
      icon="phone-outline"
      accessibilityLabel={t('applications.applicants.callName', { name })}
      isDisabled={phoneMutation.isPending}
      onPress={() => phoneMutation.mutate(applicationId, dialPhone)}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  footer: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  openButton: { marginLeft: spacing.sm },
}));
