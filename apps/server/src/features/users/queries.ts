import type { User } from '@field-visit/domain';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** The columns of `User`. Everything else in the table is private to the server. */
export const USER_COLUMNS = [
  'users.id',
  'users.username',
  'users.fullName',
  'users.role',
  'users.supervisorId',
  'users.active',
] as const;

export function normalizeUsername(username: string): string {
  return username.normalize('NFKC').trim().toLowerCase();
}

const CREDENTIAL_COLUMNS = [
  'id',
  'username',
  'role',
  'email',
  'passwordHash',
  'mustChangePassword',
  'signInCodeExpiresAt',
] as const;

export type Credentials = Awaited<ReturnType<typeof getCredentials>>;

export function findCredentials(database: Database, username: string) {
  return database
    .selectFrom('users')
    .select(CREDENTIAL_COLUMNS)
    .where('username', '=', normalizeUsername(username))
    .executeTakeFirst();
}

export async function getAccount(database: Database, username: string) {
  const account = await findCredentials(database, username);
  if (!account) throw new Error(`No user has the username "${username}"`);
  return account;
}

export function getCredentials(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .select(CREDENTIAL_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function getSessionUser(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .leftJoin('users as supervisors', 'supervisors.id', 'users.supervisorId')
    .select([...USER_COLUMNS, 'users.mustChangePassword', 'supervisors.fullName as supervisorName'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}
