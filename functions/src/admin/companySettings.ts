import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type CompanySettings, companySettingsSchema, splitDomains } from '@domain/admin';
import { allowedDomainsSchema, companySchema } from '@domain/company';
import { parseOptionalDocument } from '@domain/documents';

import { addAuditEvent } from './auditLog';
import { defineCallable } from '../shared/callable';
import { getCompanyRef } from '../shared/company';

/** Creates or updates both `config` documents, and returns which of them changed. */
export async function writeCompanySettings(
  db: Firestore,
  transaction: Transaction,
  settings: CompanySettings,
) {
  const { name, timeZone } = settings;
  const domains = splitDomains(settings.domains);
  const companyRef = getCompanyRef(db);
  const domainsRef = db.doc('config/domains');
  const company = parseOptionalDocument(companySchema, await transaction.get(companyRef));
  const allowedDomains = parseOptionalDocument(
    allowedDomainsSchema,
    await transaction.get(domainsRef),
  );

  transaction.set(companyRef, {
    name,
    timeZone,
    insurancePrograms: company?.insurancePrograms ?? [],
  });
  transaction.set(domainsRef, { domains });
  return {
    isCompanyChanged: company?.name !== name || company.timeZone !== timeZone,
    areDomainsChanged: allowedDomains?.domains.join() !== domains.join(),
  };
}

export const updateCompanySettings = defineCallable(
  { role: 'admin', schema: companySettingsSchema },
  (context, settings) =>
    context.db.runTransaction(async (transaction) => {
      const changes = await writeCompanySettings(context.db, transaction, settings);
      if (changes.isCompanyChanged)
        addAuditEvent(context, transaction, { action: 'updateCompany' });
      if (changes.areDomainsChanged)
        addAuditEvent(context, transaction, { action: 'updateDomains' });
    }),
);
