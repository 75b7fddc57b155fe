export { CSV_EXPORTS } from './tables';
