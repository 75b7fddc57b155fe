export { insertUnitNotes } from './service';
