import { openDatabase } from '../src/database/connection';
import { exitWithError } from '../src/exit-with-error';
import { createTestDatabase } from './databases';

/** Migrates one database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTestDatabase().catch(exitWithError);
  await (await openDatabase(template.url)).destroy();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
