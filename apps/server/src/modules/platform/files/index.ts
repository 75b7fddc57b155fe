export { deleteOrphanedFiles } from './cleanup';
export {
  insertFile,
  openDownload,
  openPhotoDownload,
  releaseFiles,
  storeFile,
  writeFile,
  type FileDirectory,
} from './storage';
export { readDocumentUpload, readPhotoUpload } from './uploads';
