import { sql } from 'kysely';
import { createDatabase, requireConnection, type Database } from '../src/database/connection';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/field_visit_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** The URL of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `action` on the `postgres` database, from which others can be created and dropped. */
export async function runMaintenance(action: (database: Database) => Promise<unknown>) {
  const url = buildDatabaseUrl('postgres');
  const database = createDatabase(url);
  await requireConnection(database, url);
  try {
    await action(database);
  } finally {
    await database.destroy();
  }
}

export function createDevelopmentDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(getDevelopmentDatabaseUrl()).pathname.slice(1));
  return runMaintenance(async (database) => {
    const { rows } = await sql`SELECT 1 FROM pg_database WHERE datname = ${name}`.execute(database);
    if (rows.length === 0) await sql`CREATE DATABASE ${sql.id(name)}`.execute(database);
  });
}
