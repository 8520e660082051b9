import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import type { Unsubscribe } from '../../src/services/types';

const switchSchema = z.boolean().default(true);
const switchesSchema = z.object({
  online: switchSchema,
  location: switchSchema,
  photos: switchSchema,
  map: switchSchema,
  panel: switchSchema,
});

/** The simulated device's state. Each switch is also a query parameter: `?location=0`. */
export type Switches = z.infer<typeof switchesSchema>;
export type SwitchName = keyof Switches;
export const SWITCH_NAMES = switchesSchema.keyof().options;

// sessionStorage survives a reload and is shared by the panel and its iframe, but not by tabs.
const STORAGE_KEY = 'preview.switches';

export function getSwitches(): Switches {
  return switchesSchema.parse(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));
}

export function setSwitches(changes: Partial<Switches>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getSwitches(), ...changes }));
  // The browser notifies only the other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToSwitches(listener: () => void): Unsubscribe {
  const handleStorage = (event: StorageEvent): void => {
    if (event.key === STORAGE_KEY) listener();
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

export function useSwitch(name: SwitchName): boolean {
  return useSyncExternalStore(subscribeToSwitches, () => getSwitches()[name]);
}
