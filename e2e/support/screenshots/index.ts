export * from './capture';
export * from './extreme-content';
export * from './fixtures';
export * from './long-list';
export * from './network';
export * from './pdfs';
export * from './server-pages';
export * from './states';
