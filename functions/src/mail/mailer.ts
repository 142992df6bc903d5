import { createTransport } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (address: string, content: MailContent) => Promise<void>;
  /** Connects and authenticates without sending. */
  verifyConnection: () => Promise<void>;
}

interface SmtpSettings {
  host: string;
  port: number;
  user: string;
  password: string;
  allowPlaintext: boolean;
  from: string;
}

export function createMailer({
  host,
  port,
  user,
  password,
  allowPlaintext,
  from,
}: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !allowPlaintext,
    auth: { user, pass: password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async (address, content) => {
      await transport.sendMail({ ...content, from, to: { name: '', address } });
    },
    verifyConnection: async () => {
      await transport.verify();
    },
  };
}
