import {
  MAX_NAME_LENGTH,
  normalizeSearchText,
  type ImportRow,
  type UserRole,
} from '@field-visit/domain';
import { string } from 'yup';
import type { Database } from '../../database/connection';
import { createUserWithSignInCode, listAccounts, updateProfile } from '../users/administration';
import type { IssuedSignInCode } from '../users/secrets';
import { normalizeUsername } from '../users/queries';
import {
  buildValueError,
  indexKeywords,
  readKeyword,
  readRequiredText,
  readText,
  RowError,
} from './cells';
import type { Cells, SourceRow } from './file/source-table';
import { collectProblemRows, compareValues, type ImportPlanner } from './import-plan';

const ROLES = indexKeywords<UserRole>([
  ['promoter', 'promoter promotor promotora'],
  ['supervisor', 'supervisor supervisora'],
]);
const emailSchema = string().email();

type AccountFields = {
  username: string;
  fullName: string;
  role: UserRole;
  /** A username. */
  supervisor: string | null;
  email: string | null;
};

interface PlannedAccount {
  sourceRow: SourceRow;
  values: AccountFields;
  row: ImportRow;
}

function readUsername(cells: Cells): string {
  const username = normalizeUsername(readRequiredText(cells, 'username', MAX_NAME_LENGTH));
  if (username.includes(' ')) throw buildValueError('invalid', 'username', username);
  return username;
}

/** A blank cell never erases a stored value, and an import never changes a role. */
function readAccount(cells: Cells, username: string, stored?: AccountFields): AccountFields {
  const role = cells.role ? readKeyword('role', normalizeSearchText(cells.role), ROLES) : null;
  if (role && stored && role !== stored.role) throw buildValueError('invalid', 'role', role);
  const email = readText(cells, 'email', MAX_NAME_LENGTH);
  if (email && !emailSchema.isValidSync(email)) throw buildValueError('invalid', 'email', email);
  const supervisor = readText(cells, 'supervisor', MAX_NAME_LENGTH);
  return {
    username,
    fullName: readRequiredText(cells, 'fullName', MAX_NAME_LENGTH),
    role: role ?? stored?.role ?? 'promoter',
    supervisor: supervisor ? normalizeUsername(supervisor) : (stored?.supervisor ?? null),
    email: email ?? stored?.email ?? null,
  };
}

/** Removes the accounts whose supervisor will not exist, and then those that depended on them. */
async function removeUnsupervisedAccounts(
  plannedAccounts: Map<string, PlannedAccount>,
  storedAccounts: Map<string, AccountFields>,
): Promise<ImportRow[]> {
  const sourceRows = [...plannedAccounts.values()].map(({ sourceRow }) => sourceRow);
  const problemRows = await collectProblemRows(sourceRows, ({ cells }) => {
    const username = readUsername(cells);
    const name = plannedAccounts.get(username)?.values.supervisor;
    if (!name) return;
    const supervisor = storedAccounts.get(name) ?? plannedAccounts.get(name)?.values;
    if (supervisor?.role === 'supervisor') return;
    plannedAccounts.delete(username);
    throw buildValueError('unknown_reference', 'supervisor', name);
  });
  if (problemRows.length === 0) return [];
  return [...problemRows, ...(await removeUnsupervisedAccounts(plannedAccounts, storedAccounts))];
}

/** Creates every account before it sets any supervisor, who may be on a later row. */
async function writeAccounts(transaction: Database, accounts: PlannedAccount[]) {
  const issuedCodes: IssuedSignInCode[] = [];
  for (const { values } of accounts.filter(({ row }) => row.status === 'new')) {
    const account = { ...values, supervisor: undefined, email: values.email ?? undefined };
    issuedCodes.push(await createUserWithSignInCode(transaction, account));
  }
  for (const { values } of accounts.filter(({ row }) => row.status !== 'unchanged')) {
    await updateProfile(transaction, values.username, {
      fullName: values.fullName,
      supervisor: values.supervisor ?? undefined,
      email: values.email ?? undefined,
    });
  }
  return issuedCodes;
}

/** `onCodesIssued` is called before the commit: deliver the codes only after it. */
export function createUserPlanner(
  onCodesIssued: (codes: IssuedSignInCode[]) => void,
): ImportPlanner {
  return async (transaction, sourceRows) => {
    const storedAccounts = new Map<string, AccountFields>(
      (await listAccounts(transaction)).map((account) => [account.username, account]),
    );
    const plannedAccounts = new Map<string, PlannedAccount>();
    const invalidRows = await collectProblemRows(sourceRows, (sourceRow) => {
      const username = readUsername(sourceRow.cells);
      const earlierRow = plannedAccounts.get(username)?.row;
      if (earlierRow) throw new RowError({ code: 'duplicate', rowNumber: earlierRow.rowNumber });
      const stored = storedAccounts.get(username);
      const values = readAccount(sourceRow.cells, username, stored);
      const row = compareValues(sourceRow.rowNumber, values, stored);
      plannedAccounts.set(username, { sourceRow, values, row });
    });
    const unsupervisedRows = await removeUnsupervisedAccounts(plannedAccounts, storedAccounts);

    const accounts = [...plannedAccounts.values()];
    return {
      rows: [...accounts.map(({ row }) => row), ...invalidRows, ...unsupervisedRows],
      writeChanges: async () => onCodesIssued(await writeAccounts(transaction, accounts)),
    };
  };
}
