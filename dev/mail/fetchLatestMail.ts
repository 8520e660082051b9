import { z } from 'zod';
import { INBOX_URL } from '../emulators/addresses';

const receivedMailSchema = z.object({
  /** Increases with each received message. */
  id: z.number(),
  /** The recipient's address, in lower case. */
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  /** The six-digit sign-in code, if the text contains one. */
  code: z.string().nullable(),
});
export type ReceivedMail = z.infer<typeof receivedMailSchema>;

/** The latest message to `address`, or to anyone if it is omitted; null if there is none. */
export async function fetchLatestMail(address = ''): Promise<ReceivedMail | null> {
  const response = await fetch(`${INBOX_URL}/?address=${encodeURIComponent(address)}`);
  return receivedMailSchema.nullable().parse(await response.json());
}
