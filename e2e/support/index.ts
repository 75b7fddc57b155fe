export { expect } from '@playwright/test';
export * from '../../apps/server/dev/factories';
export * from './actions';
export { START_TIME, test } from './fixtures';
