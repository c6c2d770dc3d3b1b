import { z } from 'zod';

const localizedTextSchema = z.object({ ru: z.string(), en: z.string() });

/** `config/company`. */
export const companySchema = z.object({
  name: z.string(),
  /** An IANA time zone. Birthdays change at its midnight. */
  timeZone: z.string(),
  insurancePrograms: z.array(
    z.object({ id: z.string(), name: localizedTextSchema, description: localizedTextSchema }),
  ),
});
export type Company = z.infer<typeof companySchema>;

/** `config/domains`. */
export const allowedDomainsSchema = z.object({ domains: z.array(z.string()) });

export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}
