import { randomUUID } from 'node:crypto';

import { getHistorySteps } from '@domain/requestTransitions';

import type { AdminServices } from '../adminServices';
import { createCertificatePdf } from './certificatePdf';
import { seedFile } from './files';
import { getSeedEmployeeId } from './people';
import { REQUEST_SAMPLES, type RequestSample } from './requestSamples';
import { getPastTimestamp } from './time';

/** Each status step happens at this fraction of the previous step's age. */
const STEP_AGE_RATIO = 0.57;

const INCOME_CERTIFICATE = createCertificatePdf('Income certificate', [
  'This confirms that the holder is employed full time on a permanent contract.',
  'Average monthly income over the last 12 months: 148,500 RUB.',
  '',
  'Valid for 30 days from the date of issue.',
  'Human Resources, room 214',
]);

async function seedDocument(services: AdminServices, requestId: string, name: string | undefined) {
  if (!name) return { documentUrl: null, documentInfo: null };
  const uploaderId = getSeedEmployeeId('hr');
  const documentUrl = await seedFile(
    services,
    { purpose: 'document', parentId: requestId, uploaderId, name, contentType: 'application/pdf' },
    INCOME_CERTIFICATE,
  );
  return { documentUrl, documentInfo: { name, sizeBytes: INCOME_CERTIFICATE.length } };
}

async function seedRequest(services: AdminServices, sample: RequestSample): Promise<void> {
  const { type, payload, owner, officer, ageHours, status = 'submitted' } = sample;
  const requestRef = services.db.collection('requests').doc(randomUUID());
  const employeeId = getSeedEmployeeId(owner);
  const updatedById = getSeedEmployeeId(officer ?? owner);
  const events = getHistorySteps(status).map((step) => ({
    ...step,
    requestId: requestRef.id,
    actorId: step.fromStatus ? updatedById : employeeId,
    at: getPastTimestamp({ hours: ageHours * STEP_AGE_RATIO ** step.sequenceNumber }),
  }));

  const batch = services.db.batch().set(requestRef, {
    type,
    payload,
    employeeId,
    status,
    assigneeId: officer ? updatedById : null,
    hrComment: sample.hrComment ?? null,
    ...(await seedDocument(services, requestRef.id, sample.documentName)),
    revision: events.length,
    updatedById,
    createdAt: events[0]?.at,
    updatedAt: events.at(-1)?.at,
  });
  events.forEach((event) => batch.set(requestRef.collection('events').doc(randomUUID()), event));
  await batch.commit();
}

export async function seedRequests(services: AdminServices): Promise<void> {
  await Promise.all(REQUEST_SAMPLES.map((sample) => seedRequest(services, sample)));
}
