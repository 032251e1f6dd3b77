import { buildAttendance, buildStore } from '@field-visit/domain/test';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, createTeam, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

describe('POST /sync', () => {
  it('gives each entry its own result, in order', async () => {
    const { promoter, visit } = await createPlannedVisit(api);

    const results = await promoter.sendEntries([
      { table: 'attendances', record: buildAttendance({ visitId: visit.id, lat: 91 }) },
      { table: 'stores', record: buildStore() },
      { table: 'constructor', record: {} },
      { table: 'attendances', record: buildAttendance({ visitId: visit.id }) },
    ]);

    expect(results.map(({ status }) => status)).toEqual([400, 403, 400, 200]);
  });

  it('stores the other captures when one causes a database error', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    await sql`ALTER TABLE attendances ADD CHECK (accuracy_m <> 13)`.execute(api.database);

    const results = await promoter.sendEntries(
      [13, 14].map((accuracyM) => ({
        table: 'attendances',
        record: buildAttendance({ visitId: visit.id, accuracyM }),
      })),
    );

    expect(results.map(({ status }) => status)).toEqual([500, 200]);
  });

  it('answers a capture of an unknown visit with missing_parent', async () => {
    const { promoter } = await createTeam(api);

    const result = await sendRecord(promoter, 'attendances', buildAttendance());

    expect(result.error.code).toBe('missing_parent');
  });

  it("refuses a supervisor's capture at a promoter's visit", async () => {
    const { supervisor, visit } = await createPlannedVisit(api);

    const result = await sendRecord(
      supervisor,
      'attendances',
      buildAttendance({ visitId: visit.id }),
    );

    expect(result.status).toBe(403);
  });

  it.each([
    [{ radiusM: 20 }, 'radiusM must be between 50 and 1000, received 20'],
    [{ lat: '19.4' }, 'lat must be a number, received "19.4"'],
    [{ name: undefined }, 'name is required'],
    [{ name: 'a\0b' }, 'name must not contain NUL or unpaired surrogates, received "a\\u0000b"'],
  ])('names the field and the value for a store with %o', async (fields, expectedMessage) => {
    const { supervisor } = await createTeam(api);

    const result = await sendRecord(supervisor, 'stores', buildStore(fields));

    expect(result.error.message).toBe(expectedMessage);
  });

  it.each([
    [{ lat: 91 }, 'lat must be between -90 and 90, received 91'],
    [{ lat: '19.4' }, 'lat must be a number, received "19.4"'],
    [{ sequenceNumber: 1.5 }, 'sequenceNumber must be an integer, received 1.5'],
    [{ type: 'pause' }, 'type must be one of check_in, check_out, received "pause"'],
    [{ visitId: 'A' }, 'visitId must be a lowercase UUID, received "A"'],
    [{ at: undefined }, 'at is required'],
    [{ accuracyM: null }, 'accuracyM is required'],
  ])('names the field and the value for an attendance with %o', async (fields, expectedMessage) => {
    const { promoter } = await createTeam(api);

    const result = await sendRecord(promoter, 'attendances', buildAttendance(fields));

    expect(result.error.message).toBe(expectedMessage);
  });

  it('names the index of an invalid entry', async () => {
    const { promoter } = await createTeam(api);
    const entries = [{ id: 'entry', table: 'stores', op: 'upsert' }];

    const response = await promoter.postJson('/sync', { sentAt: new Date(), entries });

    expect((await response.json()).message).toBe('entries[0].record is required');
  });

  it('refuses more than 500 entries and names the limit', async () => {
    const { promoter } = await createTeam(api);
    const entries = Array(501).fill({ id: 'entry', table: 'stores', op: 'upsert', record: {} });

    const response = await promoter.postJson('/sync', { sentAt: new Date(), entries });

    expect((await response.json()).details).toEqual({ field: 'entries', limit: 500 });
  });
});
