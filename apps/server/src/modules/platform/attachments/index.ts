export { buildPhoto, listAttachments, openAttachment, selectAttachmentIds } from './queries';
export { deleteAttachments, uploadAttachment } from './service';
