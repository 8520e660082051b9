import type { AccessDecision, AccessRequest } from '@garaa/domain/learning/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { showToast } from '../../../components/toast';
import { getDisplayName } from '../../../i18n/displayName';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import { useDecideAccessMutation } from '../../../queries/learning/access';

export function AccessRequestCard({ request }: { request: AccessRequest }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const decide = useDecideAccessMutation();
  const name = getDisplayName(request.user);
  const course = request.courseTitle;

  async function submitDecision(decision: AccessDecision): Promise<void> {
    const isConfirmed =
      decision === 'granted' ||
      (await confirm({
        title: t(`learning.editor.requests.confirm.${decision}`),
        message: t('learning.editor.requests.confirm.message', { name, course }),
        confirmLabel: t(`learning.editor.requests.actions.${decision}`),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    decide.mutate({ requestId: request.id, decision }, () =>
      showToast(t(`learning.editor.requests.decided.${decision}`)),
    );
  }

  function renderButton(decision: AccessDecision): ReactElement {
    const action = t(`learning.editor.requests.actions.${decision}`);
    const isGrant = decision === 'granted';
    return (
      <Button
        flex
        size="small"
        variant={isGrant ? 'primary' : 'secondary'}
        color={isGrant ? undefined : 'red'}
        label={action}
        accessibilityLabel={t('learning.editor.requests.actionLabel', { action, name, course })}
        isLoading={decide.isPending && decide.variables?.decision === decision}
        isDisabled={decide.isPending && decide.variables?.decision !== decision}
        onPress={() => submitDecision(decision)}
      />
    );
  }

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={name} mediaKey={request.user.avatarKey} size={44} />
        <Column flex gap="xxs">
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="footnote" color="secondary">
            {formatRelativeTime(request.updatedAt)}
          </AppText>
        </Column>
      </Row>
      <Tag tone="blue" icon="school-outline" label={course} />
      {!!request.note && <AppText variant="small">{request.note}</AppText>}
      {request.status === 'pending' ? (
        <Row>
          {renderButton('declined')}
          {renderButton('granted')}
        </Row>
      ) : (
        <Row>{renderButton('revoked')}</Row>
      )}
    </Card>
  );
}
