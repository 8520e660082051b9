import type { z } from 'zod';

/** The name and payload schemas of a callable, shared by the app and the functions. */
export interface CallableContract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
}

/** The deployed function that dispatches every callable by its contract's name. */
export const API_FUNCTION_NAME = 'api';

/** Hong Kong. Create the Firestore database in the same region. */
export const FUNCTIONS_REGION = 'asia-east2';
