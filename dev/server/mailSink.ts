import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';

export type ReceivedMessage = {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
};

/**
 * Accepts mail on `smtpPort` and prints each sign-in code. `GET /messages?to=<email>` on
 * `inboxPort` returns the received messages, newest first.
 */
export function startMailSink(smtpPort: number, inboxPort: number): void {
  const messages: ReceivedMessage[] = [];

  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          const receivedAt = new Date().toISOString();
          messages.unshift({ to: address, subject, text, code, receivedAt });
          process.stdout.write(`[mail] Sign-in code for ${address}: ${code}\n`);
        }
        callback();
      }, callback);
    },
  })
    .on('error', (error) => process.stderr.write(`[mail] ${error.message}\n`))
    .listen(smtpPort, LOOPBACK_ADDRESS);

  createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${LOOPBACK_ADDRESS}`);
    if (url.pathname !== '/messages') {
      response.writeHead(404).end();
      return;
    }
    const recipient = url.searchParams.get('to')?.toLowerCase();
    const matches = messages.filter((message) => !recipient || message.to === recipient);
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(matches));
  }).listen(inboxPort, LOOPBACK_ADDRESS);
}
