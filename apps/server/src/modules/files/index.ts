export { deleteOrphanedFiles } from './cleanup';
