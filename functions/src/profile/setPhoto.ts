import { FieldValue } from 'firebase-admin/firestore';

import { parseDocument } from '@domain/documents';
import { employeeSchema } from '@domain/employees';
import { setPhotoSchema } from '@domain/profile';

import { replaceFileReference } from '../files';
import { defineCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

export const setPhoto = defineCallable(
  { role: 'employee', schema: setPhotoSchema },
  ({ db, caller }, { photoUrl }) =>
    db.runTransaction(async (transaction) => {
      const employeeRef = getEmployeeRef(db, caller.id);
      const employee = parseDocument(employeeSchema, await transaction.get(employeeRef));
      if (photoUrl === employee.photoUrl) return;

      await replaceFileReference(db, transaction, {
        purpose: 'photo',
        parentId: caller.id,
        previousPath: employee.photoUrl,
        newPath: photoUrl,
      });
      transaction.update(employeeRef, { photoUrl, updatedAt: FieldValue.serverTimestamp() });
    }),
);
