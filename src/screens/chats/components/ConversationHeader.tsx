import type { Peer } from '@garaa/domain/chats/conversation';
import { isDeletedUser, type User } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { BackButton } from '../../../components/BackButton';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { useBlockActions } from '../../../components/profile/useBlockActions';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { VerifiedMark } from '../../../components/VerifiedMark';
import { getDisplayName } from '../../../i18n/displayName';
import { useBlockedUserIds } from '../../../queries/profile/blocks';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/metrics';

interface ConversationHeaderProps {
  peer: Peer;
  /** Null for a private profile. */
  profile: User | null | undefined;
}

export function ConversationHeader({ peer, profile }: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { blockUser, unblockUser } = useBlockActions();
  const isBlocked = useBlockedUserIds().has(peer.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const name = getDisplayName(peer);
  const subtitle = peer.company?.name ?? profile?.headline;
  const openProfile = (): void => navigation.navigate('UserProfile', { userId: peer.id });

  const identity = (
    <>
      <Avatar name={name} mediaKey={peer.avatarKey} size={40} />
      <Column flex gap="none">
        <AppText role="heading" variant="subheading" numberOfLines={1}>
          {name}
        </AppText>
        {!!subtitle && (
          <Row gap="xs">
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
            {peer.company?.isVerified && <VerifiedMark />}
          </Row>
        )}
      </Column>
    </>
  );

  return (
    <Row gap="xs" style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <BackButton variant="plain" />
      {profile !== null && !isDeletedUser(peer) ? (
        <Touchable
          accessibilityLabel={name}
          accessibilityHint={t('chats.conversation.viewProfile')}
          onPress={openProfile}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {!isDeletedUser(peer) && (
        <IconButton
          icon="dots-vertical"
          accessibilityLabel={t('common.more')}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
      <ActionSheet
        title={name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          profile !== null && {
            label: t('chats.conversation.viewProfile'),
            icon: 'account-outline',
            onPress: openProfile,
          },
          {
            label: t(isBlocked ? 'profile.blocks.unblock.label' : 'profile.blocks.block.label'),
            icon: 'cancel',
            isDestructive: !isBlocked,
            onPress: () => (isBlocked ? unblockUser(peer.id) : blockUser(peer.id)),
          },
          {
            label: t('chats.conversation.report'),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () =>
              navigation.navigate('ReportForm', { targetType: 'user', targetId: peer.id }),
          },
        ]}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  header: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
}));
