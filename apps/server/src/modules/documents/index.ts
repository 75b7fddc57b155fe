export { hasBylaws, listDocumentFiles, listRecentDocuments } from './queries';
export { documentRoutes } from './routes';
export { createMinutesDocument } from './service';
