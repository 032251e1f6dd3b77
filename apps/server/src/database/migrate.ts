import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Tables } from './tables';

const MIGRATION_DIRECTORY = new URL('migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
    migrations[fileName] = {
      up: async (transaction) => {
        await sql.raw(statements).execute(transaction);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in name order, in one transaction, under an advisory lock. */
export async function migrateDatabase(database: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
