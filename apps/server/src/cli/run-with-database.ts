import { getRequiredVariable } from '../config';
import { openDatabase, type Database } from '../database/connection';

/** Opens and migrates the database for one command, and closes it afterwards. */
export async function runWithDatabase<Result>(
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(getRequiredVariable(process.env, 'DATABASE_URL'));
  try {
    return await action(database);
  } finally {
    await database.destroy();
  }
}
