import { defineSecret, defineString } from 'firebase-functions/params';

export const functionsRegion = defineString('ARTEL_FUNCTIONS_REGION', {
  description: 'The region of the functions, close to the Firestore database: europe-west1',
});

export const mailSender = defineString('ARTEL_MAIL_FROM', {
  description: 'The From header of each mail: Artel <artel@example.com>',
});

/** A nodemailer connection URL: `smtps://user:password@host:465`. */
export const smtpUrl = defineSecret('ARTEL_SMTP_URL');
