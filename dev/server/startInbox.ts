import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../settings';
import type { ReceivedEmail } from './messages';

/** Starts an SMTP server that accepts any sender and delivers nothing but to `onEmail`. */
export async function startInbox(onEmail: (email: ReceivedEmail) => void): Promise<void> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onEmail({ to: address, subject, text, code, receivedAt: Date.now() });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
}
