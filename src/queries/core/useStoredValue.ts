import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { useAccountStorage } from '../../context/AccountContext';
import { useStableCallback } from './useStableCallback';

export interface StoredValue<Value> {
  /** Undefined while it is being read, and null if nothing is stored. */
  value: Value | null | undefined;
  /** Null removes the value. Rejects with `storage_full`; the value then stays in memory. */
  setValue: (value: Value | null) => Promise<void>;
}

/** A value on the phone, such as a draft, that survives a restart and is cleared at sign-out. */
export function useStoredValue<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
): StoredValue<z.output<Schema>> {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const queryKey = ['storedValue', key];
  const { data } = useQuery({
    queryKey,
    queryFn: () => storage.read(key, schema),
    staleTime: 'static',
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const setValue = useStableCallback((value: z.output<Schema> | null) => {
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData<z.output<Schema> | null>(queryKey, () => value);
    return value === null ? storage.remove(key) : storage.write(key, value);
  });
  return { value: data, setValue };
}
