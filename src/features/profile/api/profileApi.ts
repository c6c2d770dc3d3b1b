import { serverTimestamp, updateDoc } from 'firebase/firestore';

import type { LocalFile } from '@/adapters/types';
import { uploadFile } from '@/shared/files';
import { createCallable, getDocumentRef } from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getCurrentUserId } from '@/shared/session';
import type { Employee } from '@domain/employees';
import type { SetPhotoInput } from '@domain/profile';

export function updateOwnEmployee(
  changes: Partial<Pick<Employee, 'phone' | 'locale'>>,
): Promise<void> {
  const employeeRef = getDocumentRef(`employees/${getCurrentUserId()}`);
  return runRequest(() => updateDoc(employeeRef, { ...changes, updatedAt: serverTimestamp() }));
}

export const setPhoto = createCallable<SetPhotoInput>('setPhoto');

export async function uploadPhoto(
  photo: LocalFile,
  onProgress: (progress: number) => void,
): Promise<void> {
  const photoUrl = await uploadFile(photo, {
    purpose: 'photo',
    parentId: getCurrentUserId(),
    onProgress,
  });
  await setPhoto({ photoUrl });
}
