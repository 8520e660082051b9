import { canShowVacancy } from '@garaa/domain/chats/pinnedVacancy';
import { idSchema } from '@garaa/domain/common/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useConversation } from '../../queries/chats/conversations';
import { usePeer } from '../../queries/chats/usePeer';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { useVisibleUserQuery } from '../../queries/profile/people';
import { createStyles } from '../../theme/createStyles';
import { ConversationFooter } from './components/ConversationFooter';
import { ConversationHeader } from './components/ConversationHeader';
import { PinnedVacancy } from './components/PinnedVacancy';
import { Thread } from './components/Thread';
import { ThreadSkeleton } from './components/ThreadSkeleton';

export function ConversationScreen({ route }: RouteProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const peerId = idSchema.safeParse(route.params.userId).data;
  const vacancyId = idSchema.safeParse(route.params.vacancyId).data;

  if (!peerId || peerId === user.id) {
    return (
      <Screen title={t('chats.conversation.title')}>
        <ErrorState code="not_found" />
      </Screen>
    );
  }
  // A link to another chat changes the params of this screen, which must not keep its state.
  return <ConversationPage key={peerId} peerId={peerId} requestedVacancyId={vacancyId} />;
}

interface ConversationPageProps {
  peerId: string;
  requestedVacancyId: string | undefined;
}

function ConversationPage({ peerId, requestedVacancyId }: ConversationPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const userCompanyId = useCurrentUser().companyId;
  const { bottom } = useSafeAreaInsets();
  const conversation = useConversation(peerId);
  const vacancy = useVacancyQuery(requestedVacancyId ?? conversation?.vacancyId ?? undefined).data;
  const profile = useVisibleUserQuery(peerId).data;
  const peerQuery = usePeer(peerId, { conversation, vacancy, profile });
  const peer = peerQuery.data;

  if (!peer) {
    return (
      <Screen title={t('chats.conversation.title')}>
        {peer === null ? (
          <EmptyState
            icon="chat-remove-outline"
            title={t('chats.conversation.unavailableTitle')}
            message={t('errors.chat_unavailable')}
          />
        ) : (
          <QueryFallback query={peerQuery} skeleton={<ThreadSkeleton />} />
        )}
      </Screen>
    );
  }

  const isPinned = requestedVacancyId === conversation?.vacancyId;
  return (
    // The keyboard covers the footer's safe-area padding, which the offset gives back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <Screen header={<ConversationHeader peer={peer} profile={profile} />}>
        {vacancy && canShowVacancy(vacancy, { userCompanyId, peerId, conversation }) && (
          <PinnedVacancy vacancy={vacancy} peerId={peerId} />
        )}
        <Thread peer={peer} conversation={conversation} />
        <ConversationFooter
          peer={peer}
          vacancyIdToPin={isPinned ? null : (requestedVacancyId ?? null)}
          isNew={!conversation?.lastMessage}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
}));
