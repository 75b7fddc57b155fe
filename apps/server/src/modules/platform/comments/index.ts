export { createComment, insertComment, selectComments } from './service';
