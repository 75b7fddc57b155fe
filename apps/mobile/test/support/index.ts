export * from './app';
export * from './builders';
export { ErrorResponse } from './fake-server';
export * from './deferred';
export * from './font-scale';
export * from './interactions';
export * from './menus';
export * from './platforms';
