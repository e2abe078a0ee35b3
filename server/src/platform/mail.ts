import { createTransport } from 'nodemailer';
import type { Config } from './config';
import { isLoopback } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  readonly delivery: 'mail' | 'terminal';
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

const terminalMailer: Mailer = {
  delivery: 'terminal',
  async send({ to, subject, text }) {
    process.stdout.write(`\nMail to ${to}: ${subject}\n${text}\n\n`);
  },
};

export function createMailer(config: Config): Mailer {
  if (!config.SMTP_URL) return terminalMailer;
  const transport = createTransport({
    url: config.SMTP_URL,
    // Only a mail server on this machine may take codes unencrypted, or show a certificate of its own making.
    ...(isLoopback(config.SMTP_URL) ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    delivery: 'mail',
    async send(mail) {
      await transport.sendMail({ from: config.MAIL_FROM, ...mail });
    },
  };
}
