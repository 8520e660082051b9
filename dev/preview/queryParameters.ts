import { z } from 'zod';
import { TEST_ACCOUNTS } from '../testAccounts';
import { setSwitches, SWITCH_NAMES } from './switches';

/** Removes the parameter from the URL, where React Navigation would read it as a route's. */
function consumeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  if (value === null) return null;
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return value;
}

export function applySwitchParameters(): void {
  for (const name of SWITCH_NAMES) {
    const value = consumeQueryParameter(name);
    if (value !== null) setSwitches({ [name]: z.stringbool().parse(value) });
  }
}

/** The user that `?account=` or `?userId=` names, or null to keep the current session. */
export function consumeUserIdParameter(): string | null {
  const accountName = consumeQueryParameter('account');
  if (accountName === null) return consumeQueryParameter('userId');
  const account = Object.entries(TEST_ACCOUNTS).find(([name]) => name === accountName)?.[1];
  if (account) return account.id;
  const expectedNames = Object.keys(TEST_ACCOUNTS).join(', ');
  throw new Error(`Unknown account=${accountName}; expected one of ${expectedNames}`);
}
