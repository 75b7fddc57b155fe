export { buildPhoto } from './photo-urls';
export { deleteOrphanedFiles } from './cleanup';
export {
  insertFile,
  openDownload,
  openPhotoDownload,
  releaseFiles,
  storeFile,
  writeFile,
  type StoredFile,
} from './storage';
export { readDocumentUpload, readPhotoUpload } from './uploads';
