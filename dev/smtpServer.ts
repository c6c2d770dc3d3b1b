import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@functions/shared/mailer';

import { LOOPBACK_HOST } from './emulators';

/** Starts a loopback SMTP server that hands each mail to `onMail` and delivers none. */
export async function startSmtpServer(
  port: number,
  onMail: (mail: Mail) => void,
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finishMail) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text: text.trim(),
        });
        finishMail();
      }, finishMail);
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
