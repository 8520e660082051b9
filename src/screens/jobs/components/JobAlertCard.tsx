import type { JobAlert } from '@garaa/domain/jobs/jobAlert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import { describeSearch } from '../../../i18n/filterText';
import { formatRelativeDay } from '../../../i18n/relativeTime';
import { useOpenTab } from '../../../navigation/useOpenTab';
import { useDeleteJobAlertMutation, useJobAlertToggle } from '../../../queries/jobs/jobAlerts';

export function JobAlertCard({ alert }: { alert: JobAlert }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const openTab = useOpenTab();
  const setActive = useJobAlertToggle();
  const deletion = useDeleteJobAlertMutation();
  const { id, active, lastNotifiedAt } = alert;
  const { title, subtitle } = describeSearch(alert);

  function getStatusText(): string {
    if (!active) return t('jobs.alerts.paused');
    if (lastNotifiedAt === null) return t('jobs.alerts.waiting');
    return t('jobs.alerts.lastNotified', { day: formatRelativeDay(lastNotifiedAt) });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('jobs.alerts.deleteTitle'),
      message: t('jobs.alerts.deleteMessage', { name: title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={active ? 'bell-ring-outline' : 'bell-off-outline'}
        tone={active ? 'blue' : 'neutral'}
        title={title}
        subtitle={subtitle}
        value={active}
        onChange={(isActive) => setActive(id, isActive)}
      />
      <Row paddingY="xs">
        <AppText flex variant="caption" color="secondary">
          {getStatusText()}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('jobs.alerts.showResults')}
          accessibilityLabel={t('jobs.alerts.showResultsLabel', { name: title })}
          onPress={() => openTab('Jobs', { filters: JSON.stringify(alert) })}
        />
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('jobs.alerts.delete', { name: title })}
          isDisabled={deletion.isPending && deletion.variables === id}
          onPress={() => void confirmDeletion()}
        />
      </Row>
    </ListGroup>
  );
}
