import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createLogger } from '../../src/logger';
import { openStorage } from '../../src/storage';

/** Migrates one template database, which each test file clones. */
export async function setup(project) {
  const templateUrl = await createTemporaryDatabase();
  const storage = await openStorage(templateUrl, createLogger('error'));
  await storage.close();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
