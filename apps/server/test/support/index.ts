export * from '../../dev/factories';
export { expectErrorLogs } from './error-logs';
export * from './fixtures';
export * from './server';
export * from './units';
