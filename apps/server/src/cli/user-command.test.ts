import { describe, expect, it } from 'vitest';
import { signInUser } from '../../dev/api-client';
import { createTeam, TEST_PASSWORD } from '../../test/factories';
import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';

const api = setUpTestServer();

function runCreate(username, role = 'promoter') {
  const options = ['--username', username, '--full-name', 'Iván Robles', '--role', role];
  return runAdmin(api, ['user', 'create', ...options, '--password-stdin'], {
    input: `${TEST_PASSWORD}\n`,
  });
}

describe('admin user', () => {
  it('creates an account that can sign in', async () => {
    await runCreate('Ivan.Robles');

    const user = await signInUser(api, 'ivan.robles', TEST_PASSWORD);

    expect(user).toMatchObject({ fullName: 'Iván Robles', role: 'promoter' });
  });

  it('exits with the cause when the role is unknown', async () => {
    expect(await runCreate('paola.cruz', 'manager')).toMatchObject({
      exitCode: 1,
      stderr: 'role must be one of promoter, supervisor, received "manager"\n',
    });
  });

  it('rejects a username that is in use', async () => {
    const { promoter } = await createTeam(api);

    expect((await runCreate(promoter.username)).stderr).toContain('already in use');
  });

  it('lists each account with its supervisor', async () => {
    const { promoter, supervisor } = await createTeam(api);

    const { stdout } = await runAdmin(api, ['user', 'list']);

    expect(stdout).toMatch(new RegExp(`^${promoter.username} .*${supervisor.username}`, 'm'));
  });

  it('moves a promoter to another supervisor', async () => {
    const { promoter } = await createTeam(api);
    const { supervisor } = await createTeam(api);
    const options = ['--username', promoter.username, '--supervisor', supervisor.username];

    await runAdmin(api, ['user', 'update', ...options]);

    const { users } = await supervisor.getJson('/team');
    expect(users.map(({ id }) => id)).toContain(promoter.id);
  });

  it.each([
    [['disable'], 403],
    [['reset-password', '--password-stdin'], 401],
  ])('%o ends a session with %d', async (commandArguments, expectedStatus) => {
    const { supervisor } = await createTeam(api);

    await runAdmin(api, ['user', ...commandArguments, '--username', supervisor.username], {
      input: 'another password',
    });

    expect((await supervisor.request('/team')).status).toBe(expectedStatus);
  });
});
