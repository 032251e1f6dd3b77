import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url));

/** Runs `npm run admin --` with `commandArguments` against the test server's database. */
export function runAdmin(api, commandArguments, { input = '', environment = {} } = {}) {
  const env = { ...process.env, DATABASE_URL: api.config.databaseUrl, ...environment };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', CLI_PATH, ...commandArguments],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
