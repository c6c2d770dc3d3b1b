import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Mail } from '@functions/shared/mailer';
import type { Services } from '@functions/shared/services';

import { createFakePushGateway } from '../../dev/adapters/fakePushGateway';
import { createAdminServices } from '../../dev/adminServices';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulators';
import { seedConfig } from '../../dev/seed/config';

/** Each test file has a database of its own; end-to-end tests name the Functions emulator's. */
export const projectId =
  process.env.ARTEL_TEST_PROJECT_ID ?? `demo-test-${randomUUID().slice(0, 8)}`;

export const { db, auth } = createAdminServices(projectId);
export const pushGateway = createFakePushGateway();
export const sentMails: Mail[] = [];

export const services: Services = {
  db,
  auth,
  pushGateway,
  mailer: {
    async send(mail) {
      sentMails.push(mail);
    },
  },
};

async function callFirestoreEmulator(
  method: string,
  path: string,
  body?: object,
  retryCount = 3,
): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}${path}`;
  // The emulator closes idle sockets that Node would reuse.
  const response = await fetch(url, {
    method,
    headers: { Connection: 'close' },
    body: JSON.stringify(body),
  });
  // 409 is a lock timeout: a trigger of the previous test can still be in a transaction.
  if (response.status === 409 && retryCount > 0)
    return callFirestoreEmulator(method, path, body, retryCount - 1);
  if (!response.ok) throw new Error(`${method} ${url} failed: ${await response.text()}`);
}

export function loadRules() {
  const files = [{ content: readFileSync('firestore.rules', 'utf8') }];
  return callFirestoreEmulator('PUT', ':securityRules', { rules: { files } });
}

/** Leaves only `config/*` in the database, and no recorded mail or push. */
export async function resetBackend() {
  await callFirestoreEmulator('DELETE', '/databases/(default)/documents');
  await seedConfig(services);
  sentMails.length = 0;
  pushGateway.sentPushes.length = 0;
}

export async function readDocument(path: string) {
  return (await db.doc(path).get()).data();
}

export async function readCollection(path: string) {
  return (await db.collection(path).get()).docs.map((document) => document.data());
}

export function getMailedCode(email: string) {
  const code = sentMails.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was mailed: email=${email}`);
  return code;
}
