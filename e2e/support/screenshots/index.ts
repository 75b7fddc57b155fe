export * from './capture';
export * from './fixtures';
export * from './network';
export * from './states';
