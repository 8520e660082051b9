import { getPeer, type Conversation, type Peer } from '@garaa/domain/chats/conversation';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import type { Person } from '@garaa/domain/profile/connection';
import { toUserSummary, type User } from '@garaa/domain/users/user';
import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { fetchPeer } from '../../api/chats/conversations';
import type { QueryState } from '../../components/queryState';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useOutboxEntries } from '../../context/OutboxContext';
import { useServices } from '../../context/ServicesContext';
import { REVOCABLE_QUERY_OPTIONS } from '../profile/revocableQuery';

interface PeerSources {
  conversation: Conversation | null | undefined;
  vacancy: Vacancy | undefined;
  profile: User | null | undefined;
}

function getPeerKey(peerId: string): QueryKey {
  return ['chats', 'peer', peerId];
}

function toPeer(person: Person): Peer {
  return { id: person.id, ...toUserSummary(person), company: null };
}

function findContact(vacancy: Vacancy | undefined, peerId: string): Peer | undefined {
  if (vacancy?.contactUserId !== peerId) return undefined;
  const { contactName: displayName, company } = vacancy;
  return { id: peerId, displayName, avatarKey: null, company };
}

/**
 * The other member, or null if the user may not message them. Before the first message the server
 * decides; until it answers, what the phone already knows lets that message be written offline.
 */
export function usePeer(
  peerId: string,
  { conversation, vacancy, profile }: PeerSources,
): QueryState<Peer | null> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const queuedPeer = useOutboxEntries().find(({ peer }) => peer.id === peerId)?.peer;
  const { data, error, fetchStatus, refetch } = useQuery({
    ...REVOCABLE_QUERY_OPTIONS,
    queryKey: getPeerKey(peerId),
    queryFn: () => fetchPeer(firebase, peerId),
    enabled: !conversation,
  });

  function selectPeer(): Peer | null | undefined {
    if (conversation) return getPeer(conversation, user.id);
    // Even after a refusal, the failed message must stay reachable.
    if (data !== undefined) return data ?? queuedPeer ?? null;
    return queuedPeer ?? findContact(vacancy, peerId) ?? (profile ? toPeer(profile) : undefined);
  }

  return { data: selectPeer(), error, fetchStatus, refetch };
}

/** Returns a function that hands a listed person to the conversation that is about to open. */
export function useCachePeer(): (person: Person) => void {
  const queryClient = useQueryClient();
  return (person) => {
    queryClient.setQueryDefaults(getPeerKey(person.id), { meta: REVOCABLE_QUERY_OPTIONS.meta });
    queryClient.setQueryData(getPeerKey(person.id), toPeer(person));
  };
}
