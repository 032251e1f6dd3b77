import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrateDatabase } from './migrate';
import { enablePreparedStatements } from './prepared-statements';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

/** Rows carry dates, times and timestamps as the strings that the API uses. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, TIME, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text: string) => text);
  parsers.setTypeParser(TIME, (text: string) => text.slice(0, 'HH:mm'.length));
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

function ignoreConnectionError(): void {
  // A dropped connection rejects its query, and the pool replaces it. Without a listener, the
  // accompanying 'error' event would end the process.
}

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL overestimates the reports' JSON functions, and then spends longer compiling
    // each query than running it.
    options: '-c jit=off',
    // Ends a query whose connection the network has dropped silently.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Throws one readable error if PostgreSQL does not answer or refuses the connection. */
export async function requireConnection(database: Database, databaseUrl: string): Promise<void> {
  try {
    await database.connection().execute(() => Promise.resolve());
  } catch (error) {
    await database.destroy();
    const { host, port } = new pg.Client(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port} (${message || code}). ` +
        'Start it, or set DATABASE_URL to its address.',
      { cause: error },
    );
  }
}

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = createDatabase(databaseUrl);
  await requireConnection(database, databaseUrl);
  await migrateDatabase(database);
  return database;
}

/** Runs the queries of `read` against one consistent state of the database. */
export function readSnapshot<Result>(
  database: Database,
  read: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
