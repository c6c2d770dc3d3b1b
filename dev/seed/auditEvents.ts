import { randomUUID } from 'node:crypto';

import type { AuditEvent } from '@domain/auditEvents';

import type { AdminServices } from '../adminServices';
import { getSeedEmployeeId, type Login } from './people';
import { getPastTimestamp } from './time';

const EVENTS: { action: AuditEvent['action']; login?: Login; role?: AuditEvent['role'] }[] = [
  { action: 'grantRole', login: 'c.evans', role: 'hr' },
  { action: 'deactivate', login: 'k.denisov' },
  { action: 'updateInsurancePrograms' },
  { action: 'updateEmployee', login: 'r.galiev' },
  { action: 'revokeRole', login: 'd.romanova', role: 'editor' },
  { action: 'approve', login: 'i.pavlova' },
  { action: 'updateDomains' },
];

export async function seedAuditEvents({ db }: AdminServices): Promise<void> {
  const batch = db.batch();
  EVENTS.forEach(({ action, login, role = null }, index) =>
    batch.set(db.doc(`auditEvents/${randomUUID()}`), {
      action,
      role,
      actorId: getSeedEmployeeId('admin'),
      employeeId: login ? getSeedEmployeeId(login) : null,
      createdAt: getPastTimestamp({ days: index * 2, minutes: 35 + index * 17 }),
    }),
  );
  await batch.commit();
}
