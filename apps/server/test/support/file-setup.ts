import { afterAll, afterEach } from 'vitest';
import { dropFileDatabase } from './database';
import { expectErrorLogs } from './error-logs';

afterEach(() => expectErrorLogs([]));
afterAll(dropFileDatabase);
