export { findLatestImport } from './service';
