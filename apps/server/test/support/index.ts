export * from '../../dev/factories';
export * from './server';
