/** Writes the ignored files that point the Firebase CLI and the functions at the local services. */
import { writeFileSync } from 'node:fs';

import firebaseConfig from '../firebase.json';
import { FUNCTIONS_REGION, getSmtpUrl, LOOPBACK_HOST, PORTS } from './emulators';

const host = process.env.ARTEL_DEV_HOST === 'lan' ? '0.0.0.0' : LOOPBACK_HOST;

const emulators = {
  auth: { host, port: PORTS.auth },
  firestore: { host, port: PORTS.firestore },
  functions: { host, port: PORTS.functions },
  ui: { enabled: false },
  // Each Jest test file has a Firestore project of its own.
  singleProjectMode: false,
};

writeFileSync('firebase.local.json', JSON.stringify({ ...firebaseConfig, emulators }, null, 2));
writeFileSync(
  'functions/.env.local',
  `ARTEL_FUNCTIONS_REGION=${FUNCTIONS_REGION}\nARTEL_MAIL_FROM="Artel <artel@example.com>"\n`,
);
writeFileSync('functions/.secret.local', `ARTEL_SMTP_URL=${getSmtpUrl(PORTS.smtp)}\n`);
