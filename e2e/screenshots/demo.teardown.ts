import { test } from '@playwright/test';
import { deleteDemoSnapshot } from '../support/screenshots/demo-snapshot';

test('delete the demo', deleteDemoSnapshot);
