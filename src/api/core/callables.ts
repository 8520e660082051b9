import { API_FUNCTION_NAME, type CallableContract } from '@garaa/domain/common/callable';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { FirebaseHandles } from './firebase';

/** The SDK sends `undefined` as null, so optional fields of a contract must accept null. */
export async function invokeCallable<Contract extends CallableContract>(
  { functions }: FirebaseHandles,
  contract: Contract,
  input: z.input<Contract['input']>,
): Promise<z.output<Contract['output']>> {
  const { data } = await httpsCallable(
    functions,
    API_FUNCTION_NAME,
  )({ name: contract.name, input });
  const outputSchema: Contract['output'] = contract.output;
  return outputSchema.parse(data);
}
