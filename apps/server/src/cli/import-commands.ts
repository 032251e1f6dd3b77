import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  formatColumnLetters,
  IMPORT_FIELDS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMN_COUNT,
  type ColumnMapping,
  type ImportKind,
} from '@field-visit/domain';
import { Command, InvalidArgumentError } from 'commander';
import { readMailConfig, readTimeZone } from '../config';
import { getCurrentDate } from '../current-date';
import type { Database } from '../database/connection';
import { buildFileSizeError, readTableInSubprocess } from '../features/imports/file/subprocess';
import type { ImportPlanner } from '../features/imports/import-plan';
import { planProductImport } from '../features/imports/products';
import { applyImport, previewImport } from '../features/imports/run-import';
import { createStorePlanner } from '../features/imports/stores';
import { createUserPlanner } from '../features/imports/users';
import type { IssuedSignInCode } from '../features/users/secrets';
import { findCredentials, getUser } from '../features/users/queries';
import { deliverSignInCode } from './deliver-sign-in-code';
import { formatImportPreview, formatUnresolvedFields } from './format-import-preview';
import { runWithDatabase } from './run-with-database';

const COLUMN_LETTERS = Array.from({ length: MAX_IMPORT_COLUMN_COUNT }, (_, index) =>
  formatColumnLetters(index),
);

interface CommandOptions {
  dryRun?: boolean;
  sheet?: string;
  column?: ColumnMapping;
  supervisor?: string;
}

function parseColumnOption(kind: ImportKind, text: string): ColumnMapping {
  const [name, letters] = text.split('=');
  const field = IMPORT_FIELDS[kind].find((candidate) => candidate === name);
  if (!field) {
    throw new InvalidArgumentError(`FIELD must be one of ${IMPORT_FIELDS[kind].join(', ')}.`);
  }
  if (letters === '') return { [field]: null };
  const index = COLUMN_LETTERS.indexOf(letters?.toUpperCase() ?? '');
  if (index === -1) throw new InvalidArgumentError('LETTER must be a column letter, such as B.');
  return { [field]: index };
}

async function readImportFile(fileName: string): Promise<Buffer> {
  // npm runs scripts in the package's root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  if ((await stat(filePath)).size > MAX_IMPORT_BYTES) throw buildFileSizeError();
  return readFile(filePath);
}

async function runImport(
  kind: ImportKind,
  fileName: string,
  { dryRun, sheet, column }: CommandOptions,
  createPlanner: (database: Database) => ImportPlanner | Promise<ImportPlanner>,
): Promise<void> {
  const bytes = await readImportFile(fileName);
  const options = { sheetName: sheet, mapping: column };
  const table = await readTableInSubprocess({ kind, bytes, options });
  if (table.layout.unresolvedFields.length > 0) {
    throw new Error(formatUnresolvedFields(table.layout));
  }
  const preview = await runWithDatabase(async (database) => {
    const job = { kind, table, planImport: await createPlanner(database) };
    return dryRun ? previewImport(database, job) : applyImport(database, job);
  });

  console.log(formatImportPreview(preview));
  const { counts } = preview;
  if (counts.problem === preview.rows.length) {
    console.error('Nothing can be imported: every row has a problem');
    // `process.exit` would cut off a long preview that is being piped.
    process.exitCode = 1;
  } else {
    console.log(dryRun ? 'Dry run: nothing was saved' : `Saved ${counts.new + counts.updated}`);
  }
}

async function getSupervisor(database: Database, username: string) {
  const account = await findCredentials(database, username);
  const user = account && (await getUser(database, account.id));
  if (user?.role !== 'supervisor' || !user.active) {
    throw new Error(`--supervisor must name an active supervisor, received "${username}"`);
  }
  return user;
}

function buildImportCommand(kind: ImportKind): Command {
  return new Command('import')
    .description(`create and update ${kind} from a spreadsheet`)
    .argument('<file>', 'a CSV or XLSX file')
    .option('--dry-run', 'print the preview and save nothing')
    .option('--sheet <name>', "the workbook's sheet to read")
    .option<ColumnMapping>(
      '--column <FIELD=LETTER>',
      'read a field from this column, or from none if LETTER is empty; repeatable',
      (text, mapping) => ({ ...mapping, ...parseColumnOption(kind, text) }),
    );
}

export function buildStoreCommand(): Command {
  const importCommand = buildImportCommand('stores')
    .requiredOption('--supervisor <username>', 'who creates the stores, and whose team visits them')
    .action((fileName: string, options: CommandOptions & { supervisor: string }) =>
      runImport('stores', fileName, options, async (database) =>
        createStorePlanner({
          supervisor: await getSupervisor(database, options.supervisor),
          today: getCurrentDate(readTimeZone(process.env)),
        }),
      ),
    );
  return new Command('store').description('manage stores').addCommand(importCommand);
}

export function buildProductCommand(): Command {
  const importCommand = buildImportCommand('products')
    .option('--supervisor <username>', 'optional, because every team shares the catalog')
    .action((fileName: string, options: CommandOptions) =>
      runImport('products', fileName, options, async (database) => {
        if (options.supervisor !== undefined) await getSupervisor(database, options.supervisor);
        return planProductImport;
      }),
    );
  return new Command('product').description('manage products').addCommand(importCommand);
}

export function buildUserImportCommand(): Command {
  return buildImportCommand('users').action(async (fileName: string, options: CommandOptions) => {
    const mailConfig = readMailConfig(process.env);
    let issuedCodes: IssuedSignInCode[] = [];
    await runImport('users', fileName, options, () =>
      createUserPlanner((codes) => (issuedCodes = codes)),
    );
    for (const issuedCode of issuedCodes) await deliverSignInCode(mailConfig, issuedCode);
  });
}
