import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteUnreferencedFiles } from './fileReferences';
import { handleFileRequest } from './handleFileRequest';
import type { Services } from '../shared/services';

export { markFileReferenced, markFileUnreferenced, replaceFileReference } from './fileReferences';
export { deleteFile } from './fileStore';

export function createFileFunctions(services: Services) {
  return {
    // A 10 MB transfer peaks at about 240 MiB. CORS is safe here: no request carries a cookie.
    files: onRequest({ memory: '2GiB', concurrency: 8, cors: true }, (request, response) =>
      handleFileRequest(services, request, response),
    ),
    deleteUnreferencedFiles: onSchedule('every 24 hours', () =>
      deleteUnreferencedFiles(services.db),
    ),
  };
}
