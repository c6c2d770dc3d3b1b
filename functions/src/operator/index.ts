/** The operator's command line: what must exist before anyone can use the admin console. */
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { configureCompany, promoteAdmin } from './commands';

const USAGE = `Usage:
  npm run operator -- configure --project ID --name NAME --time-zone ZONE --domains LIST
  npm run operator -- promote-admin --project ID --email ADDRESS`;

const COMMANDS = new Map([
  ['configure', configureCompany],
  ['promote-admin', promoteAdmin],
]);

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: text, name: text, 'time-zone': text, domains: text, email: text },
  });
  const runCommand = COMMANDS.get(positionals.join(' '));
  if (!runCommand || !values.project) throw new Error(USAGE);

  initializeApp({ projectId: values.project });
  await runCommand(
    { db: getFirestore(), auth: getAuth() },
    { ...values, timeZone: values['time-zone'] },
  );
  process.stdout.write('Done.\n');
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
