import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { signInCodeSchema } from './signIn';

export const requestDeletionCodeContract = {
  name: 'requestDeletionCode',
  input: z.null(),
  output: z.null(),
} satisfies CallableContract;

export const deleteAccountContract = {
  name: 'deleteAccount',
  input: z.object({ code: signInCodeSchema }),
  output: z.null(),
} satisfies CallableContract;
