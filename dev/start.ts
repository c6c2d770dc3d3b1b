/** Runs inside `firebase emulators:exec`: seeds the emulators, then serves mail and the app. */
import { spawn } from 'node:child_process';

import waitOn from 'wait-on';

import { type AdminServices, createAdminServices } from './adminServices';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulators';
import { startSchedules } from './schedules';
import { seedCompany } from './seed';
import { startSmtpServer } from './smtpServer';
import testAccounts from './testAccounts.json';

const isLan = process.env.ARTEL_DEV_HOST === 'lan';
const previewUrl = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

/** The Functions emulator would start one process for each seeded message. */
async function seedWithoutTriggers(services: AdminServices): Promise<void> {
  const hubUrl = `http://${process.env.FIREBASE_EMULATOR_HUB}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  await seedCompany(services);
  await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
}

async function startMetro(): Promise<void> {
  const command = `npm run --silent expo -- start dev --dev-client --port ${PORTS.metro} --host ${isLan ? 'lan' : 'localhost'}`;
  // Without stdin Expo leaves the terminal in its normal mode, so Ctrl-C reaches every process.
  spawn(command, { shell: true, stdio: ['ignore', 'inherit', 'inherit'] }).on('exit', (exitCode) =>
    process.exit(exitCode),
  );
  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${PORTS.metro}`] });
}

/** The first bundle takes a minute or more; building it here makes the ready message true. */
async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(previewUrl, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  await (await fetch(`${previewUrl}${bundlePath}`)).arrayBuffer();
}

function printReadyMessage(): void {
  const logins = testAccounts.map(
    ({ email, password, description }) => `  ${email.padEnd(24)}${password}  ${description}`,
  );
  const phoneHint = isLan
    ? `open this computer's address, port ${PORTS.metro}, in a development build`
    : 'run `npm run dev:lan`';
  console.log(
    [
      '',
      `Artel is ready: ${previewUrl}`,
      `On a phone: ${phoneHint}.`,
      '',
      'Test logins:',
      ...logins,
      '',
      'Register with any @example.com address; each mail is printed here. Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );
}

async function main(): Promise<void> {
  const services = createAdminServices(PROJECT_ID);
  await Promise.all([
    startSmtpServer(PORTS.smtp, ({ to, subject, text }) =>
      console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    ),
    seedWithoutTriggers(services),
    startMetro().then(buildPreviewBundle),
  ]);
  startSchedules(services);
  printReadyMessage();
}

void main();
