import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useBlockActions } from '../../../components/profile/useBlockActions';
import { useConnectionStateQuery } from '../../../queries/profile/connections';
import { useConnectionActions } from '../useConnectionActions';

interface UserMenuProps {
  userId: string;
  isBlocked: boolean;
}

/** Offered for a private profile too, since its owner can still comment and write. */
export function UserMenu({ userId, isBlocked }: UserMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blockUser } = useBlockActions();
  const { runAction } = useConnectionActions(userId);
  const isConnected = useConnectionStateQuery(userId).data === 'connected';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant="outlined"
        accessibilityLabel={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          isConnected && {
            label: t('profile.connections.actions.remove'),
            icon: 'account-minus-outline',
            onPress: () => runAction('remove'),
          },
          {
            label: t('profile.user.report'),
            icon: 'flag-outline',
            onPress: () =>
              navigation.navigate('ReportForm', { targetType: 'user', targetId: userId }),
          },
          !isBlocked && {
            label: t('profile.blocks.block.label'),
            icon: 'account-cancel-outline',
            isDestructive: true,
            onPress: () => blockUser(userId),
          },
        ]}
      />
    </>
  );
}
