import {
  buildEnumSchema,
  buildObjectSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  MAX_NAME_LENGTH,
  parseInput,
  USER_ROLES,
  type User,
} from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { deleteUserSessions } from '../auth/sessions';
import { generateSignInCode } from '../auth/sign-in-codes';
import { getAccount, normalizeUsername, updateUser, USER_COLUMNS } from './queries';
import {
  buildPasswordColumns,
  buildSignInCodeColumns,
  type IssuedSignInCode,
  type SecretColumns,
} from './secrets';

/** `supervisor` is a username. An empty `supervisor` or `email` clears the field. */
export interface Profile {
  fullName: string;
  role: string;
  supervisor?: string;
  email?: string;
}

export type NewAccount = Profile & { username: string };

const profileSchema = buildObjectSchema({
  fullName: buildRequiredTextSchema(MAX_NAME_LENGTH),
  role: buildEnumSchema(USER_ROLES).required(),
  email: buildTextSchema(MAX_NAME_LENGTH).email('must be an email address'),
});
const usernameSchema = buildObjectSchema({
  username: buildRequiredTextSchema(MAX_NAME_LENGTH).matches(/^\S+$/, 'must not contain spaces'),
});

async function findSupervisorId(database: Database, username: string | undefined) {
  if (!username) return null;
  const { id, role } = await getAccount(database, username);
  if (role !== 'supervisor') {
    throw new Error(`supervisor must have role supervisor, but "${username}" has role ${role}`);
  }
  return id;
}

async function insertUser(
  database: Database,
  account: NewAccount,
  secretColumns: SecretColumns,
): Promise<User> {
  const { username } = parseInput(usernameSchema, {
    username: normalizeUsername(account.username),
  });
  const { fullName, role, email } = parseInput(profileSchema, account);
  const user = await database
    .insertInto('users')
    .values({
      username,
      fullName: fullName.trim(),
      role,
      email: email || null,
      supervisorId: await findSupervisorId(database, account.supervisor),
      ...secretColumns,
    })
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
  if (!user) throw new Error(`The username "${username}" is already in use`);
  return user;
}

export async function createUser(
  database: Database,
  account: NewAccount & { password: string },
): Promise<User> {
  return insertUser(database, account, await buildPasswordColumns(account.password));
}

export async function createUserWithSignInCode(
  database: Database,
  account: NewAccount,
): Promise<IssuedSignInCode> {
  const signInCode = generateSignInCode();
  const user = await insertUser(database, account, await buildSignInCodeColumns(signInCode));
  return { ...signInCode, user, email: account.email || null };
}

export function listAccounts(database: Database) {
  return database
    .selectFrom('users')
    .leftJoin('users as supervisors', 'supervisors.id', 'users.supervisorId')
    .select([...USER_COLUMNS, 'users.email', 'supervisors.username as supervisor'])
    .orderBy('users.username')
    .execute();
}

async function requireNoDirectReports(database: Database, userId: string): Promise<void> {
  const reports = await database
    .selectFrom('users')
    .select('username')
    .where('supervisorId', '=', userId)
    .execute();
  if (reports.length > 0) {
    const usernames = reports.map((report) => report.username).join(', ');
    throw new Error(`role cannot become promoter while this user supervises ${usernames}`);
  }
}

export async function updateProfile(
  database: Database,
  username: string,
  changes: Partial<Profile>,
): Promise<void> {
  const { id } = await getAccount(database, username);
  const { fullName, role, email } = parseInput(profileSchema.partial(), changes);
  if (role === 'promoter') await requireNoDirectReports(database, id);
  await updateUser(database, id, {
    fullName: fullName?.trim(),
    role,
    email: email === '' ? null : email,
    supervisorId:
      changes.supervisor === undefined
        ? undefined
        : await findSupervisorId(database, changes.supervisor),
  });
}

export async function enableUser(database: Database, username: string): Promise<void> {
  const { id } = await getAccount(database, username);
  await updateUser(database, id, { active: true });
}

export async function disableUser(database: Database, username: string): Promise<void> {
  const { id } = await getAccount(database, username);
  await database.transaction().execute(async (transaction) => {
    await updateUser(transaction, id, { active: false });
    await deleteUserSessions(transaction, id);
  });
}
