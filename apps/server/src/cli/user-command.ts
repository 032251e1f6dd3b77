import { text } from 'node:stream/consumers';
import type { User } from '@field-visit/domain';
import { Command } from 'commander';
import { readMailConfig } from '../config';
import {
  createUser,
  createUserWithSignInCode,
  disableUser,
  enableUser,
  listAccounts,
  updateProfile,
  type Profile,
} from '../features/users/administration';
import { issueSignInCode, resetPassword } from '../features/users/secrets';
import { deliverSignInCode } from './deliver-sign-in-code';
import { formatTable } from './format-table';
import { runWithDatabase } from './run-with-database';

interface UsernameOption {
  username: string;
}

interface PasswordOptions extends UsernameOption {
  passwordStdin?: boolean;
}

const PASSWORD_STDIN_HELP =
  'read a password from standard input, instead of issuing a sign-in code';

async function readPassword(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

function printCreatedUser({ role, username, id }: User): void {
  console.log(`Created ${role} ${username} with id ${id}`);
}

async function runCreate({ passwordStdin, ...account }: PasswordOptions & Profile): Promise<void> {
  if (passwordStdin) {
    const password = await readPassword();
    printCreatedUser(
      await runWithDatabase((database) => createUser(database, { ...account, password })),
    );
    return;
  }
  const mailConfig = readMailConfig(process.env);
  const issuedCode = await runWithDatabase((database) =>
    createUserWithSignInCode(database, account),
  );
  printCreatedUser(issuedCode.user);
  await deliverSignInCode(mailConfig, issuedCode);
}

async function runList(): Promise<void> {
  const accounts = await runWithDatabase(listAccounts);
  const rows = accounts.map((account) => [
    account.username,
    account.fullName,
    account.role,
    account.supervisor ?? '-',
    account.email ?? '-',
    account.active ? 'active' : 'disabled',
    account.id,
  ]);
  const header = ['USERNAME', 'NAME', 'ROLE', 'SUPERVISOR', 'EMAIL', 'STATUS', 'ID'];
  console.log(formatTable([header, ...rows]));
}

async function runUpdate({ username, ...changes }: UsernameOption & Partial<Profile>) {
  if (Object.keys(changes).length === 0) {
    throw new Error('Pass at least one of --full-name, --role, --supervisor and --email');
  }
  await runWithDatabase((database) => updateProfile(database, username, changes));
  console.log(`Updated ${username}`);
}

async function runDisable({ username }: UsernameOption): Promise<void> {
  await runWithDatabase((database) => disableUser(database, username));
  console.log(`Disabled ${username} and ended their sessions`);
}

async function runEnable({ username }: UsernameOption): Promise<void> {
  await runWithDatabase((database) => enableUser(database, username));
  console.log(`Enabled ${username}`);
}

async function runResetPassword({ username, passwordStdin }: PasswordOptions): Promise<void> {
  if (passwordStdin) {
    const password = await readPassword();
    await runWithDatabase((database) => resetPassword(database, username, password));
  } else {
    const mailConfig = readMailConfig(process.env);
    const issuedCode = await runWithDatabase((database) => issueSignInCode(database, username));
    await deliverSignInCode(mailConfig, issuedCode);
  }
  console.log(`Reset the password of ${username} and ended their sessions`);
}

export function buildUserCommand(): Command {
  const userCommand = new Command('user').description('manage accounts');
  const addAccountCommand = (name: string, description: string) =>
    userCommand
      .command(name)
      .description(description)
      .requiredOption('--username <username>', 'the name used to sign in');

  addAccountCommand('create', 'create an account')
    .requiredOption('--full-name <name>', 'the name shown in the app')
    .requiredOption('--role <role>', 'promoter or supervisor')
    .option('--supervisor <username>', 'who plans and reviews their visits')
    .option('--email <address>', 'their email address')
    .option('--password-stdin', PASSWORD_STDIN_HELP)
    .action(runCreate);
  userCommand.command('list').description('list all accounts').action(runList);
  addAccountCommand('update', 'change an account')
    .option('--full-name <name>', 'the name shown in the app')
    .option('--role <role>', 'promoter or supervisor')
    .option('--supervisor <username>', 'who plans and reviews their visits; "" for nobody')
    .option('--email <address>', 'their email address; "" for none')
    .action(runUpdate);
  addAccountCommand('disable', 'block an account and end its sessions').action(runDisable);
  addAccountCommand('enable', 'unblock an account').action(runEnable);
  addAccountCommand('reset-password', 'replace a password and end its sessions')
    .option('--password-stdin', PASSWORD_STDIN_HELP)
    .action(runResetPassword);
  return userCommand;
}
