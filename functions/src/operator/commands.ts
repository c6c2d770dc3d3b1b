import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { companySettingsSchema } from '@domain/admin';
import { emailSchema } from '@domain/fields';

import { syncCustomClaims } from '../admin/claims';
import { writeCompanySettings } from '../admin/companySettings';
import { parseInput } from '../shared/errors';
import type { Services } from '../shared/services';

type OperatorServices = Pick<Services, 'db' | 'auth'>;

export async function configureCompany({ db }: OperatorServices, options: unknown): Promise<void> {
  const settings = parseInput(companySettingsSchema, options);
  await db.runTransaction((transaction) => writeCompanySettings(db, transaction, settings));
}

/** Approves a registered account and makes it an admin. */
export async function promoteAdmin(services: OperatorServices, options: unknown): Promise<void> {
  const { email } = parseInput(z.object({ email: emailSchema }), options);
  const [employee] = (await services.db.collection('employees').where('email', '==', email).get())
    .docs;
  if (!employee)
    throw new Error(`No registration found: email=${email}. Register in the app first.`);

  await employee.ref.update({
    approved: true,
    declined: false,
    deactivated: false,
    roles: FieldValue.arrayUnion('admin'),
    updatedAt: FieldValue.serverTimestamp(),
  });
  await syncCustomClaims(services, employee.id);
}
