import { describe, expect, it } from 'vitest';
import { signInUser } from '../../dev/api-client';
import { createSignedInUser } from '../../test/factories';
import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';
import { startSmtpServer } from '../../test/smtp-server';

const api = setUpTestServer();

function runCreate(username, environment) {
  const profile = ['--full-name', 'Iván Robles', '--role', 'promoter', '--email', 'i@example.com'];
  return runAdmin(api, ['user', 'create', '--username', username, ...profile], { environment });
}

async function signInWithCode(username, text) {
  const [code] = text.match(/\b[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}\b/);
  return (await signInUser(api, username, code)).session;
}

function startRejectingSmtpServer() {
  return startSmtpServer({
    onRcptTo: (_address, _session, reject) => reject(new Error('No such mailbox')),
  });
}

describe('admin user without --password-stdin', () => {
  it("sends one mail to a new user's address", async () => {
    const { messages, environment } = await startSmtpServer();

    await runCreate('addressed', environment);

    expect(messages.map(({ recipients }) => recipients)).toEqual([['i@example.com']]);
  });

  it('mails a code that signs in', async () => {
    const { messages, environment } = await startSmtpServer();

    await runCreate('mailed', environment);

    expect((await signInWithCode('mailed', messages[0].source)).mustChangePassword).toBe(true);
  });

  it('mails the code in MAIL_LANGUAGE', async () => {
    const { messages, environment } = await startSmtpServer();

    await runCreate('translated', { ...environment, MAIL_LANGUAGE: 'es' });

    expect(messages[0].source).toContain('Usuario: translated');
  });

  it('exits with 1 and the cause when the mail is rejected', async () => {
    const { environment } = await startRejectingSmtpServer();

    expect(await runCreate('rejected', environment)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('No such mailbox'),
    });
  });

  it('prints a valid code when the mail is rejected', async () => {
    const { environment } = await startRejectingSmtpServer();

    const { stdout } = await runCreate('printed', environment);

    expect((await signInWithCode('printed', stdout)).mustChangePassword).toBe(true);
  });

  it('warns that nothing was mailed when SMTP_URL is not set', async () => {
    const { exitCode, stderr } = await runCreate('unmailed', { SMTP_URL: '' });

    expect([exitCode, stderr]).toEqual([0, expect.stringContaining('SMTP_URL is not set')]);
  });

  it('prints a code for a password reset', async () => {
    const { username } = await createSignedInUser(api);

    const { stdout } = await runAdmin(api, ['user', 'reset-password', '--username', username]);

    expect((await signInWithCode(username, stdout)).mustChangePassword).toBe(true);
  });
});
