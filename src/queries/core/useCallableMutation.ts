import type { CallableContract } from '@garaa/domain/common/callable';
import type { QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { invokeCallable } from '../../api/core/callables';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from './useAppMutation';

export type CallableMutation<Contract extends CallableContract> = AppMutation<
  z.input<Contract['input']>,
  z.output<Contract['output']>
>;

export function useCallableMutation<Contract extends CallableContract>(
  contract: Contract,
  invalidates: readonly QueryKey[] = [],
): CallableMutation<Contract> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (input: z.input<Contract['input']>) => invokeCallable(firebase, contract, input),
    invalidates,
  });
}
