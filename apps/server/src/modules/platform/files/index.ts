export { deleteOrphanedFiles } from './cleanup';
export {
  openDownload,
  openPhotoDownload,
  releaseFiles,
  storeFile,
  storeStreamedUpload,
  storeUpload,
  type FileContext,
  type FileDirectory,
} from './storage';
export { readDocumentUpload, readPhotoUpload } from './uploads';
