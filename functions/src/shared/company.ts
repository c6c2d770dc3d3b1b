import type { Firestore } from 'firebase-admin/firestore';

import { type Company, companySchema } from '@domain/company';
import { parseDocument } from '@domain/documents';

export async function readCompany(db: Firestore): Promise<Company> {
  return parseDocument(companySchema, await db.doc('config/company').get());
}
