import type { Block } from '@garaa/domain/profile/block';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { setUserBlocked, watchBlocks } from '../../api/profile/blocks';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useLiveQuery } from '../core/useLiveQuery';
import { ACCEPTED_CONNECTIONS_KEY } from './connections';

interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

export function useBlocksQuery(): UseQueryResult<Block[]> {
  const { firebase } = useServices();
  return useLiveQuery({ queryKey: ['blocks'], createWatch: () => watchBlocks(firebase) });
}

/** The users whom the signed-in user has blocked; empty until the list has loaded. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const blocks = useBlocksQuery().data;
  return useMemo(() => new Set(blocks?.map(({ blockedId }) => blockedId)), [blocks]);
}

export function useSetBlockedMutation(): AppMutation<BlockChange, null> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: ({ userId, isBlocked }: BlockChange) => setUserBlocked(firebase, userId, isBlocked),
    invalidates: [ACCEPTED_CONNECTIONS_KEY],
  });
}
