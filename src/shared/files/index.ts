export { formatFileSize } from './formatFileSize';
export { pickImage, pickPdf } from './pickers';
export { getFileUrl, openRemoteFile, uploadFile } from './transfer';
