export { hasBylaws, listRecentDocuments } from './queries';
export { documentRoutes } from './routes';
export { createMinutesDocument, withdrawMinutesDocument } from './service';
