import type { Firestore } from 'firebase-admin/firestore';

import { type Company, companySchema } from '@domain/company';
import { parseDocument } from '@domain/documents';

export function getCompanyRef(db: Firestore) {
  return db.doc('config/company');
}

export async function readCompany(db: Firestore): Promise<Company> {
  return parseDocument(companySchema, await getCompanyRef(db).get());
}
