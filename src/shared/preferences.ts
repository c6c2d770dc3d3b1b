import { z } from 'zod';

import { localeSchema } from '@domain/employees';

import { createPersistedStore } from './storage';

export const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

/** The choices that belong to the device and survive sign-out. A null locale follows the device. */
export const usePreferencesStore = createPersistedStore({
  name: 'preferences',
  version: 1,
  scope: 'device',
  schema: z.object({
    locale: localeSchema.nullable(),
    /** The user chose `locale` here, and the employee document does not have it yet. */
    isLocaleUnsaved: z.boolean(),
    theme: themePreferenceSchema,
  }),
  initialState: { locale: null, isLocaleUnsaved: false, theme: 'system' },
});
