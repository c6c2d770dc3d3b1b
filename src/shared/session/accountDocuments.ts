import { type FieldValue, updateDoc } from 'firebase/firestore';
import { useEffect } from 'react';
import { z } from 'zod';

import { type Company, companySchema } from '@domain/company';
import { type PrivateProfile, privateProfileSchema } from '@domain/privateProfile';

import { reportError } from '../errors';
import { getDocumentRef, subscribeToDocument } from '../firebase';
import { runRequest } from '../network';
import { createPersistedStore } from '../storage';
import { getCurrentUserId } from './sessionStore';

const useAccountDocumentsStore = createPersistedStore({
  name: 'accountDocuments',
  version: 1,
  schema: z.object({
    company: companySchema.nullable(),
    privateProfile: privateProfileSchema.nullable(),
  }),
  initialState: { company: null, privateProfile: null },
});

type PrivateProfileChanges = {
  [Field in Exclude<keyof PrivateProfile, 'birthDate'>]?: PrivateProfile[Field] | FieldValue;
} & { 'quietHours.timeZone'?: string };

function getPrivateProfileRef() {
  return getDocumentRef(`employees/${getCurrentUserId()}/private/profile`);
}

/** Null until it has loaded once. */
export function useCompany(): Company | null {
  return useAccountDocumentsStore((state) => state.company);
}

/** Null until it has loaded once. */
export function usePrivateProfile(): PrivateProfile | null {
  return useAccountDocumentsStore((state) => state.privateProfile);
}

export function updatePrivateProfile(changes: PrivateProfileChanges): Promise<void> {
  return runRequest(() => updateDoc(getPrivateProfileRef(), changes));
}

/** Mirrors the two documents that several features read. */
export function useAccountDocumentsSync(): void {
  useEffect(
    () =>
      subscribeToDocument(getDocumentRef('config/company'), companySchema, {
        next: (company) => useAccountDocumentsStore.setState({ company }),
        error: reportError,
      }),
    [],
  );
  useEffect(
    () =>
      subscribeToDocument(getPrivateProfileRef(), privateProfileSchema, {
        next: (privateProfile) => useAccountDocumentsStore.setState({ privateProfile }),
        error: reportError,
      }),
    [],
  );
}
