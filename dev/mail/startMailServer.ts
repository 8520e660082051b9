import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { EMULATOR_HOST, EMULATOR_PORTS, INBOX_URL } from '../emulators/addresses';
import type { ReceivedMail } from './fetchLatestMail';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Stores every message in `inbox`, newest first, and relays none. */
function createSmtpServer(inbox: ReceivedMail[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      buffer(stream)
        .then((rawMessage) => PostalMime.parse(rawMessage))
        .then(({ subject = '', text = '' }) => {
          const code = SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null;
          for (const { address } of session.envelope.rcptTo) {
            inbox.unshift({ id: inbox.length + 1, to: address.toLowerCase(), subject, text, code });
          }
          callback();
        }, callback);
    },
  });
}

/** Answers `GET /?address=` with the latest matching message as JSON. */
function createInboxServer(inbox: ReceivedMail[]): Server {
  return createServer((request, response) => {
    const address = new URL(request.url ?? '/', INBOX_URL).searchParams.get('address');
    const mail = inbox.find(({ to }) => !address || to === address.toLowerCase());
    response.writeHead(200, {
      'Content-Type': 'application/json; charset=utf-8',
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
    });
    response.end(JSON.stringify(mail ?? null));
  });
}

/** Starts the SMTP server that the functions deliver to, and the HTTP inbox that reads from it. */
export async function startMailServer(): Promise<{ stop: () => Promise<void> }> {
  const inbox: ReceivedMail[] = [];
  const inboxServer = createInboxServer(inbox).listen(EMULATOR_PORTS.inbox, EMULATOR_HOST);
  await once(inboxServer, 'listening').catch((cause: unknown) => {
    const message = `Cannot listen on port=${EMULATOR_PORTS.inbox}. Are the emulators already running?`;
    throw new Error(message, { cause });
  });

  const smtpServer = createSmtpServer(inbox);
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(EMULATOR_PORTS.smtp, EMULATOR_HOST), 'listening');

  return {
    stop: () => {
      inboxServer.close();
      return new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
