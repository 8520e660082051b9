import type { Report, Resolution } from '@garaa/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/toast';
import { getDisplayName } from '../../../i18n/displayName';
import { joinFacts } from '../../../i18n/joinFacts';
import { useResolveReportMutation } from '../../../queries/moderation/reports';

const REMOVAL_TEXT_KEYS = {
  post: 'remove',
  comment: 'remove',
  message: 'remove',
  vacancy: 'closeVacancy',
  user: 'clearProfile',
} as const;

export function ReportActions({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending, variables } = useResolveReportMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const removalKey = REMOVAL_TEXT_KEYS[report.target.targetType];
  const name = getDisplayName(report.content.author);
  const isDismissing = isPending && variables?.resolution === 'dismiss';

  async function confirmResolution(resolution: Resolution): Promise<void> {
    const textKey = resolution === 'remove' ? removalKey : resolution;
    const isConfirmed = await confirm({
      title: t(`moderation.actions.${textKey}.title`),
      message: t(`moderation.actions.${textKey}.message`, { name }),
      confirmLabel: t(`moderation.actions.${textKey}.label`),
      isDestructive: resolution !== 'dismiss',
    });
    if (!isConfirmed) return;
    mutate({ reportId: report.id, resolution }, () => showToast(t('moderation.queue.resolved')));
  }

  return (
    <Row wrap>
      <Button
        flex
        size="small"
        variant="secondary"
        label={t('moderation.actions.dismiss.label')}
        isLoading={isDismissing}
        isDisabled={isPending}
        onPress={() => confirmResolution('dismiss')}
      />
      <Button
        flex
        size="small"
        label={t('moderation.queue.takeAction')}
        isLoading={isPending && !isDismissing}
        isDisabled={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={joinFacts(name, t(`moderation.targets.${report.target.targetType}`))}
        actions={[
          {
            label: t(`moderation.actions.${removalKey}.label`),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => confirmResolution('remove'),
          },
          {
            label: t('moderation.actions.suspend.label'),
            icon: 'account-cancel-outline',
            isDestructive: true,
            onPress: () => confirmResolution('suspend'),
          },
        ]}
      />
    </Row>
  );
}
