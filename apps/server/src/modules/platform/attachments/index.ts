export {
  buildEmailAttachments,
  buildPhoto,
  listAttachments,
  openAttachment,
  selectAttachmentIds,
  type AttachedFile,
} from './queries';
export {
  copyAttachments,
  deleteAttachments,
  deleteUnclaimedAttachments,
  setAttachments,
  uploadAttachment,
} from './service';
