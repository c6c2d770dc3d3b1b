import type { Firestore } from 'firebase-admin/firestore';

import type { Role } from '@domain/employees';
import type { ContentType, FileErrorReason, FilePurpose } from '@domain/files';

export interface FileAccessRequest {
  db: Firestore;
  callerId: string;
  hasRole: (role: Role) => boolean;
  path: string;
  parentId: string;
}

interface FilePolicy {
  contentTypes: ContentType[];
  wrongTypeReason: FileErrorReason;
  canUpload: (request: FileAccessRequest) => boolean | Promise<boolean>;
  canDownload: (request: FileAccessRequest) => Promise<boolean>;
}

const IMAGE_TYPES: ContentType[] = ['image/jpeg', 'image/png'];

async function isChatMember({ db, callerId, parentId }: FileAccessRequest): Promise<boolean> {
  return (await db.doc(`chats/${parentId}/members/${callerId}`).get()).exists;
}

/** Access to a file follows access to its parent. Every caller is already an active employee. */
export const FILE_POLICIES: Record<FilePurpose, FilePolicy> = {
  photo: {
    contentTypes: IMAGE_TYPES,
    wrongTypeReason: 'fileNotImage',
    canUpload: ({ callerId, parentId }) => callerId === parentId,
    async canDownload({ db, path, parentId }) {
      const employee = await db.doc(`employees/${parentId}`).get();
      return employee.get('photoUrl') === path;
    },
  },
  cover: {
    contentTypes: IMAGE_TYPES,
    wrongTypeReason: 'fileNotImage',
    canUpload: ({ hasRole }) => hasRole('editor'),
    async canDownload({ db, hasRole, path, parentId }) {
      if (hasRole('editor')) return true;
      const post = await db.doc(`posts/${parentId}`).get();
      return post.get('visible') === true && post.get('coverUrl') === path;
    },
  },
  document: {
    contentTypes: ['application/pdf'],
    wrongTypeReason: 'fileNotPdf',
    canUpload: ({ hasRole }) => hasRole('hr'),
    async canDownload({ db, callerId, hasRole, path, parentId }) {
      if (hasRole('hr')) return true;
      const request = await db.doc(`requests/${parentId}`).get();
      return request.get('employeeId') === callerId && request.get('documentUrl') === path;
    },
  },
  attachment: {
    contentTypes: [...IMAGE_TYPES, 'application/pdf'],
    wrongTypeReason: 'fileTypeUnsupported',
    canUpload: isChatMember,
    canDownload: isChatMember,
  },
};
