import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** A plain-text mail, so that no user text is ever interpreted as markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** `getSettings` is a function because a secret has no value until a request runs. */
export function createSmtpMailer(getSettings: () => { url: string; from: string }): Mailer {
  return {
    async send(mail) {
      const { url, from } = getSettings();

      const transport = createTransport({
        url,
        requireTLS: new URL(url).searchParams.get('requireTLS') !== 'false',
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...mail, from });
    },
  };
}
