import type { Application } from '@garaa/domain/applications/application';
import { canChangeStage } from '@garaa/domain/applications/stages';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageTag } from '../../../components/applications/StageTag';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconLabel } from '../../../components/IconLabel';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { useWithdrawMutation } from '../../../queries/applications/mutations';
import { ApplicationTimeline } from './ApplicationTimeline';
import { InterviewDetails } from './InterviewDetails';
import { VacancyIdentity } from './VacancyIdentity';

const HALF_WIDTH = { flexGrow: 1, flexBasis: 120 };

interface ApplicationCardProps {
  application: Application;
  canReapply: boolean;
}

export const ApplicationCard = memo(function ApplicationCard({
  application,
  canReapply,
}: ApplicationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const withdrawal = useWithdrawMutation();
  const { id, vacancyId, vacancy, stage, interview } = application;
  const canWithdraw = canChangeStage(stage, 'withdrawn', 'applicant');
  const canMessage = stage !== 'rejected' && stage !== 'withdrawn';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('applications.own.withdrawTitle'),
      message: t('applications.own.withdrawMessage', { companyName: vacancy.company.name }),
      confirmLabel: t('applications.own.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate(id, () => showToast(t('applications.own.withdrawn')));
  }

  return (
    <Card gap="md" testID="application-card">
      <Touchable
        accessibilityLabel={`${vacancy.title}, ${vacancy.company.name}`}
        onPress={() => navigation.navigate('JobDetail', { vacancyId })}
      >
        <VacancyIdentity vacancy={vacancy} tag={<StageTag stage={stage} />} />
      </Touchable>
      <ApplicationTimeline application={application} />
      {interview && <InterviewDetails interview={interview} />}
      {vacancy.status === 'closed' && (
        <IconLabel icon="lock-outline" label={t('applications.own.vacancyClosed')} />
      )}
      {(canMessage || canReapply) && (
        <Row wrap>
          {canWithdraw && (
            <Button
              size="small"
              variant="secondary"
              color="secondary"
              label={t('applications.own.withdraw')}
              // The list recycles this card for other applications.
              isLoading={withdrawal.isPending && withdrawal.variables === id}
              onPress={confirmWithdrawal}
              style={HALF_WIDTH}
            />
          )}
          {canReapply && (
            <Button
              size="small"
              variant="secondary"
              label={t('applications.own.applyAgain')}
              onPress={() => navigation.navigate('Apply', { vacancyId })}
              style={HALF_WIDTH}
            />
          )}
          {canMessage && (
            <Button
              size="small"
              variant="tonal"
              label={t('applications.message')}
              onPress={() =>
                navigation.navigate('Conversation', { userId: vacancy.contactUserId, vacancyId })
              }
              style={HALF_WIDTH}
            />
          )}
        </Row>
      )}
    </Card>
  );
});
