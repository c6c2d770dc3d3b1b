import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './createFunctions';
import { createFirestorePushSender } from './notifications/firestorePushSender';
import { createSmtpMailer } from './shared/mailer';
import { functionsRegion, mailSender, smtpUrl } from './shared/parameters';

initializeApp();
setGlobalOptions({ region: functionsRegion, secrets: [smtpUrl] });

const db = getFirestore();

export = createFunctions({
  db,
  auth: getAuth(),
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailSender.value() })),
  pushGateway: createFirestorePushSender(db),
});
