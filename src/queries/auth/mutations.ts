import type { Onboarding } from '@garaa/domain/auth/onboarding';
import {
  completeOnboarding,
  deleteAccount,
  requestDeletionCode,
  requestSignInCode,
  signInWithCode,
} from '../../api/auth/auth';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useNewId } from '../core/useNewId';

export function useRequestSignInCodeMutation(): AppMutation<string, null> {
  const { firebase } = useServices();
  return useAppMutation({ mutationFn: (email: string) => requestSignInCode(firebase, email) });
}

export function useSignInMutation(email: string): AppMutation<string, void> {
  const { firebase } = useServices();
  const requestId = useNewId();
  return useAppMutation({
    mutationFn: (code: string) => signInWithCode(firebase, email, code, requestId),
  });
}

export function useCompleteOnboardingMutation(): AppMutation<Onboarding, void> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (onboarding: Onboarding) => completeOnboarding(firebase, onboarding),
  });
}

export function useRequestDeletionCodeMutation(): AppMutation<void, null> {
  const { firebase } = useServices();
  return useAppMutation({ mutationFn: () => requestDeletionCode(firebase) });
}

export function useDeleteAccountMutation(): AppMutation<string, void> {
  const { firebase } = useServices();
  return useAppMutation({ mutationFn: (code: string) => deleteAccount(firebase, code) });
}
