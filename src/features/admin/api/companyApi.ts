import { limit, orderBy, query } from 'firebase/firestore';

import {
  createCallable,
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/shared/firebase';
import type { CompanySettings, ProgramTarget, SaveInsuranceProgramInput } from '@domain/admin';
import { type AuditEvent, auditEventSchema } from '@domain/auditEvents';
import { allowedDomainsSchema } from '@domain/company';

export const updateCompanySettings = createCallable<CompanySettings>('updateCompanySettings');
export const saveInsuranceProgram =
  createCallable<SaveInsuranceProgramInput>('saveInsuranceProgram');
export const deleteInsuranceProgram = createCallable<ProgramTarget>('deleteInsuranceProgram');

export function subscribeToAllowedDomains(
  observer: Observer<{ domains: string[] } | null>,
): Unsubscribe {
  return subscribeToDocument(getDocumentRef('config/domains'), allowedDomainsSchema, observer);
}

export function subscribeToAuditEvents(
  limitCount: number,
  observer: Observer<AuditEvent[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(getCollectionRef('auditEvents'), orderBy('createdAt', 'desc'), limit(limitCount)),
    auditEventSchema,
    observer,
  );
}
