import { test } from '@playwright/test';
import { createDemoSnapshot } from '../support/screenshots/demo-snapshot';

test('seed the demo', createDemoSnapshot);
