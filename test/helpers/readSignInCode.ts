import { fetchLatestMail } from '../../dev/mail/fetchLatestMail';
import { waitUntil } from './waitUntil';

/** The code in the latest mail to `email`; waits for the first one to arrive. */
export function readSignInCode(email: string): Promise<string> {
  return waitUntil(async () => (await fetchLatestMail(email))?.code ?? null);
}
