export * from '../../dev/factories';
export * from './fixtures';
export * from './server';
export * from './units';
