import type { Company } from '@domain/company';

import type { AdminServices } from '../adminServices';

export const COMPANY: Company = {
  name: 'Meridian Group',
  timeZone: 'Europe/Moscow',
  insurancePrograms: [
    {
      id: 'standard',
      name: { en: 'Standard', ru: 'Стандарт' },
      description: {
        en: 'Clinic visits, tests and emergency care',
        ru: 'Поликлиника, анализы и скорая помощь',
      },
    },
    {
      id: 'extended',
      name: { en: 'Extended', ru: 'Расширенная' },
      description: {
        en: 'Standard, plus dental and hospital care',
        ru: '«Стандарт», а также стоматология и стационар',
      },
    },
    {
      id: 'family',
      name: { en: 'Family', ru: 'Семья' },
      description: {
        en: 'Extended, plus a paediatrician and home visits',
        ru: '«Расширенная», а также педиатр и врач на дом',
      },
    },
  ],
};

export async function seedConfig({ db }: AdminServices): Promise<void> {
  await db
    .batch()
    .set(db.doc('config/company'), COMPANY)
    .set(db.doc('config/domains'), { domains: ['example.com'] })
    .commit();
}
