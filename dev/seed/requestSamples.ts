import type { RequestStatus, ServiceRequest } from '@domain/requests';

import { COMPANY } from './config';
import type { Login } from './people';

type CertificatePayload = Extract<ServiceRequest, { type: 'certificate' }>['payload'];

export interface RequestSample extends Pick<ServiceRequest, 'type' | 'payload'> {
  owner: Login;
  ageHours: number;
  status?: RequestStatus;
  officer?: Login;
  hrComment?: string;
  documentName?: string;
}

function createCertificate(
  kind: CertificatePayload['kind'],
  copyCount: number,
  delivery: CertificatePayload['delivery'],
  comment = '',
) {
  return { type: 'certificate', payload: { kind, copyCount, delivery, comment } } as const;
}

function createInsurance(programId: string, birthDatesByName: Record<string, string> = {}) {
  const program = COMPANY.insurancePrograms.find(({ id }) => id === programId);
  if (!program) throw new Error(`No insurance program in the seed: programId=${programId}`);
  const relatives = Object.entries(birthDatesByName).map(([fullName, birthDate]) => ({
    fullName,
    birthDate,
  }));
  return {
    type: 'insurance',
    payload: { programId, programName: program.name, relatives },
  } as const;
}

// prettier-ignore
export const REQUEST_SAMPLES: RequestSample[] = [
  { owner: 'employee', ageHours: 5, ...createCertificate('employment', 1, 'paper', 'For my landlord') },
  { owner: 'colleague', ageHours: 7, ...createCertificate('employment', 1, 'paper', 'В детский сад') },
  { owner: 't.safin', ageHours: 100, ...createCertificate('employment', 1, 'paper') },
  { owner: 'v.gorlenko', ageHours: 30, ...createInsurance('family', { 'Антон Горленко': '1985-06-12', 'Соня Горленко': '2017-09-03' }) },
  { owner: 'i.orlov', ageHours: 3, ...createCertificate('income', 2, 'scan', 'За прошлый год, для ипотеки') },
  { owner: 'd.chen', ageHours: 21, ...createCertificate('other', 1, 'scan', 'A letter for the consulate with my leave dates') },
  { owner: 'e.kim', ageHours: 0.2, ...createCertificate('other', 1, 'scan', 'Заверенная копия трудового договора') },
  { owner: 'admin', ageHours: 2, ...createInsurance('standard') },
  {
    owner: 'employee', ageHours: 52, status: 'in_progress', officer: 'c.evans',
    ...createInsurance('family', { 'Daniel Clarke': '1987-04-22', 'Lily Clarke': '2019-11-08' }),
    hrComment: 'Sent to the insurer. The policies usually take three working days.',
  },
  {
    owner: 'colleague', ageHours: 55, status: 'in_progress', officer: 'o.sokolova',
    ...createInsurance('family', { 'Михаил Орлов': '1986-02-17', 'Варя Орлова': '2021-05-30' }),
    hrComment: 'Передали в страховую. Обычно полисы готовы за три рабочих дня.',
  },
  { owner: 'editor', ageHours: 27, status: 'in_progress', officer: 'hr', ...createInsurance('extended') },
  { owner: 'a.okafor', ageHours: 80, status: 'in_progress', officer: 'hr', ...createCertificate('income', 3, 'paper', 'For a car loan') },
  {
    owner: 'employee', ageHours: 120, status: 'ready', officer: 'hr',
    ...createCertificate('income', 2, 'scan', 'The last 12 months, for the bank'),
    hrComment: 'Valid for 30 days. If the bank needs the original, come to room 214.',
    documentName: 'Income certificate.pdf',
  },
  {
    owner: 'colleague', ageHours: 124, status: 'ready', officer: 'o.sokolova',
    ...createCertificate('income', 2, 'scan', 'За последние 12 месяцев, для банка'),
    hrComment: 'Справка действует 30 дней. Если банку нужен оригинал, заходите в кабинет 214.',
    documentName: 'Справка о доходах.pdf',
  },
  {
    owner: 'manager', ageHours: 200, status: 'ready', officer: 'hr',
    ...createCertificate('income', 1, 'scan', 'For a visa'),
    documentName: 'Income certificate.pdf',
  },
  {
    owner: 'hr', ageHours: 340, status: 'ready', officer: 'c.evans', ...createInsurance('extended'),
    hrComment: 'Your card is at reception.',
  },
  {
    owner: 'employee', ageHours: 480, status: 'rejected', officer: 'hr',
    ...createCertificate('other', 1, 'paper', 'Income from my previous job'),
    hrComment: 'Only your previous employer can issue this one. We can confirm your income with us.',
  },
  {
    owner: 'colleague', ageHours: 500, status: 'rejected', officer: 'o.sokolova',
    ...createCertificate('other', 1, 'paper', 'О доходах с прошлого места работы'),
    hrComment: 'Такую справку выдаёт только прежний работодатель. Мы можем подтвердить доход у нас.',
  },
  { owner: 'p.smirnov', ageHours: 150, status: 'cancelled', ...createCertificate('employment', 2, 'paper') },
];
