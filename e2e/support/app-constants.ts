import { createRequire } from 'node:module';

// The app is a CommonJS package, and on Node 20 Playwright cannot import names from its TypeScript files.
const require = createRequire(import.meta.url);

export const { SESSION_STORAGE_KEY } = require('../../apps/mobile/src/session/storage-key');
export const { darkColors, lightColors } = require('../../apps/mobile/src/ui/tokens');
