import type { Account } from '@garaa/domain/users/account';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchAccount,
  updateAccount,
  updateUser,
  type AccountChanges,
  type UserChanges,
} from '../../api/users/users';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';

const ACCOUNT_KEY = ['account'];

/** The signed-in user's e-mail, phone and availability. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { firebase } = useServices();
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: () => fetchAccount(firebase) });
}

export function useUpdateAccountMutation(): AppMutation<AccountChanges, void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (changes: AccountChanges) => updateAccount(firebase, changes),
    onSuccess: (_result, changes) =>
      queryClient.setQueryData<Account>(
        ACCOUNT_KEY,
        (account) => account && { ...account, ...changes },
      ),
    invalidates: [ACCOUNT_KEY],
  });
}

/** `useCurrentUser` shows the change at once, and reverts if the server refuses it. */
export function useUpdateUserMutation(): AppMutation<UserChanges, void> {
  const { firebase } = useServices();
  return useAppMutation({ mutationFn: (changes: UserChanges) => updateUser(firebase, changes) });
}
