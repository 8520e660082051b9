import type { AccessDecision, AccessRequest } from '@garaa/domain/learning/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { showToast } from '../../../components/toast';
import { getDisplayName } from '../../../i18n/displayName';
import { joinFacts } from '../../../i18n/joinFacts';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import { useDecideAccessMutation } from '../../../queries/learning/access';

const BUTTON_VARIANTS = { granted: 'primary', declined: 'secondary', revoked: 'text' } as const;

/** A card for a pending request, and a list row for a granted one. */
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
    return (
      <Button
        flex={decision !== 'revoked'}
        size="small"
        variant={BUTTON_VARIANTS[decision]}
        color={decision === 'granted' ? undefined : 'red'}
        label={action}
        accessibilityLabel={t('learning.editor.requests.actionLabel', { action, name, course })}
        isLoading={decide.isPending && decide.variables?.decision === decision}
        isDisabled={decide.isPending && decide.variables?.decision !== decision}
        onPress={() => submitDecision(decision)}
      />
    );
  }

  const avatar = <Avatar name={name} mediaKey={request.user.avatarKey} size={44} />;
  const time = formatRelativeTime(request.updatedAt);
  if (request.status !== 'pending') {
    return (
      <ListRow
        leading={avatar}
        title={name}
        subtitle={joinFacts(course, time)}
        action={renderButton('revoked')}
      />
    );
  }
  return (
    <Card gap="md">
      <Row gap="md">
        {avatar}
        <Column flex gap="xxs">
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="footnote" color="secondary">
            {time}
          </AppText>
        </Column>
      </Row>
      <Tag tone="blue" icon="school-outline" label={course} />
      {!!request.note && <AppText variant="small">{request.note}</AppText>}
      <Row wrap>
        {renderButton('declined')}
        {renderButton('granted')}
      </Row>
    </Card>
  );
}
