import { formatDate } from '@garaa/domain/common/dates';
import type { Suspension } from '@garaa/domain/moderation/suspension';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PaginatedList } from '../../../components/PaginatedList';
import { showToast } from '../../../components/toast';
import { joinFacts } from '../../../i18n/joinFacts';
import {
  useLiftSuspensionMutation,
  useSuspensionsQuery,
} from '../../../queries/moderation/reports';

function SuspensionRow({ suspension }: { suspension: Suspension }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useLiftSuspensionMutation();
  const { id: userId, user, reason, createdAt } = suspension;

  async function confirmLift(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.suspensions.liftTitle'),
      message: t('moderation.suspensions.liftMessage', { name: user.displayName }),
      confirmLabel: t('moderation.suspensions.lift'),
    });
    if (isConfirmed) mutate({ userId }, () => showToast(t('moderation.suspensions.lifted')));
  }

  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={joinFacts(t(`moderation.reasons.${reason}.title`), formatDate(createdAt))}
      action={
        <Button
          size="small"
          variant="tonal"
          label={t('moderation.suspensions.lift')}
          accessibilityLabel={t('moderation.suspensions.liftNamed', { name: user.displayName })}
          isLoading={isPending}
          onPress={confirmLift}
        />
      }
    />
  );
}

export function SuspensionList(): ReactElement {
  const { t } = useTranslation();
  const query = useSuspensionsQuery();
  return (
    <PaginatedList
      isGrouped
      query={query}
      items={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={(suspension) => <SuspensionRow key={suspension.id} suspension={suspension} />}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={t('moderation.suspensions.emptyTitle')}
          message={t('moderation.suspensions.emptyMessage')}
        />
      }
    />
  );
}
