import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { buildDatabaseUrl, runMaintenance } from '../dev/databases';

/** Creates a throwaway database on the server that DATABASE_URL names. */
export async function createTestDatabase(templateName = 'template1') {
  const name = `field_visit_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenance((database) =>
    sql`CREATE DATABASE ${sql.id(name)} TEMPLATE ${sql.id(templateName)}`.execute(database),
  );
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () =>
      runMaintenance((database) =>
        sql`DROP DATABASE ${sql.id(name)} WITH (FORCE)`.execute(database),
      ),
  };
}
