import type { ThreadItem } from '@garaa/domain/chats/thread';
import { getPairId } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { showErrorToast, showToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';

interface MessageMenuProps {
  item: ThreadItem;
  peerId: string;
  onClose: () => void;
}

export function MessageMenu({ item, peerId, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { id, text } = item;
  const isIncoming = item.senderId === peerId;

  return (
    <ActionSheet
      isVisible={text !== null || isIncoming}
      onClose={onClose}
      actions={[
        text !== null && {
          label: t('chats.message.copy'),
          icon: 'content-copy',
          onPress: () =>
            setStringAsync(text).then(() => showToast(t('chats.message.copied')), showErrorToast),
        },
        isIncoming && {
          label: t('chats.conversation.report'),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () =>
            navigation.navigate('ReportForm', {
              targetType: 'message',
              targetId: id,
              parentId: getPairId(user.id, peerId),
            }),
        },
      ]}
    />
  );
}
