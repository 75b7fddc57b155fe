export { hasBylaws, listRecentDocuments } from './queries';
export { documentRoutes } from './routes';
export { createMinutesDocument } from './service';
