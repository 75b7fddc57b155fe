export { buildPhoto } from './photo-urls';
export { deleteOrphanedFiles } from './cleanup';
export { insertFile, openDownload, openPhotoDownload, releaseFiles, storeFile, writeFile } from './storage';
export { readDocumentUpload, readPhotoUpload } from './uploads';
