import type { EmailSender } from './dependencies';

const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  /** `smtps://user:password@host:465`, or `smtp://…?requireTLS=true` for STARTTLS. */
  url: string;
  fromAddress: string;
}

export function createSmtpEmailSender(getSettings: () => SmtpSettings): EmailSender {
  return {
    async send(message) {
      const { createTransport } = await import('nodemailer');
      const { url, fromAddress } = getSettings();
      const connectionUrl = new URL(url);
      for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        connectionUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
      }
      await createTransport(connectionUrl.href).sendMail({ from: fromAddress, ...message });
    },
  };
}
