import { describe, expect, it } from 'vitest';
import { readOutcome } from '../../test/access/send-request';
import { createSignedInUser } from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';
import { disableUser, enableUser, updateProfile } from '../features/users/administration';
import { resetPassword } from '../features/users/secrets';

const api = setUpTestServer();

async function disableAndEnableUser(database, username) {
  await disableUser(database, username);
  await enableUser(database, username);
}

describe.each([
  ['disabling a user, even briefly,', disableAndEnableUser],
  [
    'resetting a password',
    (database, username) => resetPassword(database, username, 'a new password'),
  ],
])('%s', (_description, administerUser) => {
  it('ends the access token', async () => {
    const user = await createSignedInUser(api);

    await administerUser(api.database, user.username);

    expect(await readOutcome(await user.request('/notifications'))).toBe('unauthorized');
  });

  it('ends the refresh token', async () => {
    const user = await createSignedInUser(api);

    await administerUser(api.database, user.username);

    expect(await readOutcome(await user.postJson('/auth/refresh', user.session))).toBe(
      'unauthorized',
    );
  });
});

describe('an access token', () => {
  it('loses the role that its user loses', async () => {
    const user = await createSignedInUser(api, { role: 'supervisor' });

    await updateProfile(api.database, user.username, { role: 'promoter' });

    expect(await readOutcome(await user.request('/team'))).toBe('forbidden');
  });

  it('is refused without a signature', async () => {
    const user = await createSignedInUser(api);
    const header = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
    const authorization = `Bearer ${header}.${user.session.accessToken.split('.')[1]}.`;

    const response = await user.request('/notifications', { headers: { authorization } });

    expect(await readOutcome(response)).toBe('unauthorized');
  });
});
