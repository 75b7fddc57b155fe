// This file is JavaScript, because a worker thread starts without a TypeScript loader.
import { register } from 'tsx/esm/api';

register();
const { executeTask } = await import('./task-thread.ts');

export default executeTask;
