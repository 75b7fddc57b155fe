export { hasBylaws, listRecentDocuments } from './queries';
export { createMinutesDocument, withdrawMinutesDocument } from './service';
