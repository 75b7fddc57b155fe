export { buildPhoto, listAttachments, openAttachment, selectAttachmentIds } from './queries';
export { deleteAttachments, deleteUnclaimedAttachments, setAttachments, uploadAttachment } from './service';
