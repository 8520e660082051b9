import type { ErrorCode } from '@garaa/domain/common/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Row } from '../../../components/Row';
import { showErrorToast } from '../../../components/toast';
import { useOutbox } from '../../../context/OutboxContext';

interface SendFailureProps {
  messageId: string;
  errorCode: ErrorCode;
}

export function SendFailure({ messageId, errorCode }: SendFailureProps): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chats.message.deleteTitle'),
      message: t('chats.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(messageId).catch(showErrorToast);
  }

  return (
    <Column gap="none" align="flex-end">
      <AppText role="alert" variant="caption" color="red" align="right">
        {t(`errors.${errorCode}`)}
      </AppText>
      <Row wrap gap="xl" justify="flex-end">
        <Button
          variant="text"
          size="small"
          color="secondary"
          label={t('common.delete')}
          onPress={() => void confirmDiscard()}
        />
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('chats.message.resend')}
          onPress={() => void outbox.retry(messageId).catch(showErrorToast)}
        />
      </Row>
    </Column>
  );
}
