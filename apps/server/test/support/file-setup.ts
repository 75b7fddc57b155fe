import { afterAll } from 'vitest';
import { dropFileDatabase } from './database';

afterAll(dropFileDatabase);
