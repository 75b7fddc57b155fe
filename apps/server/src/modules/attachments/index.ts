export {
  buildPhoto,
  listAttachments,
  openAttachment,
  selectAttachmentIds,
  type StoredAttachment,
} from './queries';
export { deleteAttachments, uploadAttachment } from './service';
