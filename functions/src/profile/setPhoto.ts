import { FieldValue } from 'firebase-admin/firestore';

import { parseDocument } from '@domain/documents';
import { employeeSchema } from '@domain/employees';
import { setPhotoSchema } from '@domain/profile';

import { markFileReferenced, markFileUnreferenced, requireUploadedFile } from '../files';
import { defineCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

export const setPhoto = defineCallable(
  { role: 'employee', schema: setPhotoSchema },
  ({ db, caller }, { photoUrl }) =>
    db.runTransaction(async (transaction) => {
      const employeeRef = getEmployeeRef(db, caller.id);
      const previousUrl = parseDocument(
        employeeSchema,
        await transaction.get(employeeRef),
      ).photoUrl;
      if (photoUrl === previousUrl) return;

      if (photoUrl) {
        await requireUploadedFile(db, transaction, photoUrl, {
          purpose: 'photo',
          parentId: caller.id,
        });
        markFileReferenced(db, transaction, photoUrl);
      }
      if (previousUrl) markFileUnreferenced(db, transaction, previousUrl);
      transaction.update(employeeRef, { photoUrl, updatedAt: FieldValue.serverTimestamp() });
    }),
);
