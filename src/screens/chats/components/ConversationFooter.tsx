import type { Peer } from '@garaa/domain/chats/conversation';
import { isDeletedUser } from '@garaa/domain/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { useBlockActions } from '../../../components/profile/useBlockActions';
import { StickyFooter } from '../../../components/StickyFooter';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useBlockedUserIds } from '../../../queries/profile/blocks';
import { Composer } from './Composer';

interface ConversationFooterProps {
  peer: Peer;
  vacancyIdToPin: string | null;
  isNew: boolean;
}

/** The composer, or the reason why there is none. */
export function ConversationFooter({
  peer,
  vacancyIdToPin,
  isNew,
}: ConversationFooterProps): ReactElement {
  const { t } = useTranslation();
  const isPrivate = useCurrentUser().visibility === 'private';
  const isBlocked = useBlockedUserIds().has(peer.id);
  const { unblockUser, isPending } = useBlockActions();

  if (isDeletedUser(peer)) {
    return (
      <StickyFooter>
        <Column flex>
          <Banner tone="neutral" message={t('chats.conversation.deleted')} />
        </Column>
      </StickyFooter>
    );
  }
  if (isBlocked) {
    return (
      <StickyFooter
        notice={<Banner tone="neutral" icon="cancel" message={t('chats.conversation.blocked')} />}
      >
        <Button
          flex
          variant="secondary"
          label={t('profile.blocks.unblock.label')}
          isLoading={isPending}
          onPress={() => void unblockUser(peer.id)}
        />
      </StickyFooter>
    );
  }
  return (
    <Composer peer={peer} vacancyIdToPin={vacancyIdToPin} hasPrivacyNotice={isPrivate && isNew} />
  );
}
