import { buildAttendance } from '@field-visit/domain/test';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  createPlannedVisit,
  createSignedInUser,
  sendRecord,
  TEST_PASSWORD,
} from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';
import { openUserSocket } from '../../test/sockets';

const COORDINATES = { lat: 19.3941277, lng: -99.1557188 };
const COORDINATE_PATTERN = /19\.39412|99\.15571/;

let log = '';
const api = setUpTestServer({}, { level: 'info', stream: { write: (line) => (log += line) } });

beforeEach(() => {
  log = '';
});

async function sendAttendance(fields = {}) {
  const { promoter, visit } = await createPlannedVisit(api);
  const attendance = buildAttendance({ visitId: visit.id, ...COORDINATES, ...fields });
  return sendRecord(promoter, 'attendances', attendance);
}

async function addAttendanceCheck(condition) {
  const alterTable = (action) => sql.raw(`ALTER TABLE attendances ${action}`).execute(api.database);
  await alterTable(`ADD CONSTRAINT failing CHECK (${condition}) NOT VALID`);
  onTestFinished(() => alterTable('DROP CONSTRAINT failing'));
}

describe('the log', () => {
  it('omits passwords, also of refused and malformed requests', async () => {
    const user = await createSignedInUser(api);

    await user.postJson('/auth/password', {
      currentPassword: `${TEST_PASSWORD}!`,
      newPassword: TEST_PASSWORD,
    });
    await user.request('/auth/login', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"password": ${TEST_PASSWORD}}`,
    });

    expect(log).toContain('/auth/password');
    expect(log).not.toContain(TEST_PASSWORD);
  });

  it('omits tokens in a header, a body, a query string and a socket message', async () => {
    const user = await createSignedInUser(api);
    const { accessToken, refreshToken } = user.session;

    await user.postJson('/auth/refresh', { refreshToken });
    await user.request(`/unknown?accessToken=${accessToken}`);
    await openUserSocket(api, user);

    expect(log).toContain('/unknown');
    expect(log).not.toContain(accessToken);
    expect(log).not.toContain(refreshToken);
  });

  it('omits the coordinates of a stored and of a refused attendance', async () => {
    await sendAttendance();
    await sendAttendance({ lat: String(COORDINATES.lat) });

    expect(log).toContain('/sync');
    expect(log).not.toMatch(COORDINATE_PATTERN);
  });

  it.each([
    ['detail quotes the row', 'lat IS NULL', '23514'],
    ['message quotes a value', 'lat::text::integer > 0', '22P02'],
  ])(
    'omits the coordinates of a database error whose %s',
    async (_description, condition, code) => {
      await addAttendanceCheck(condition);

      await sendAttendance();

      expect(log).toContain(`"code":"${code}"`);
      expect(log).not.toMatch(COORDINATE_PATTERN);
    },
  );
});
