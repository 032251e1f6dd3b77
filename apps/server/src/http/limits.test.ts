import { addCalendarDays } from '@field-visit/domain';
import { buildQuestion, buildResponse, buildTemplate } from '@field-visit/domain/test';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createPlannedVisit, sendRecord } from '../../test/factories';
import { buildMediaFields, createJpeg } from '../../test/media';
import { setUpTestServer } from '../../test/set-up-test-server';
import { parseSyncRequest } from '../features/sync/request';

const MEGABYTE = 1024 * 1024;

const api = setUpTestServer();
let context;

beforeAll(async () => {
  const questions = [buildQuestion({ id: 'notes', type: 'text' })];
  context = await createPlannedVisit(api, { template: { questions } });
});

function expectLimitError({ status, error }, limit) {
  expect([400, 413]).toContain(status);
  expect(error.details.limit).toBe(limit);
  expect(error.message).toContain(String(limit));
}

async function readResult(response) {
  return { status: response.status, error: await response.json() };
}

async function postEntries(entries) {
  const body = { sentAt: new Date().toISOString(), entries };
  return readResult(await context.promoter.postJson('/sync', body));
}

async function uploadFile(kind, bytes) {
  const { promoter, visit } = context;
  return readResult(await promoter.uploadMedia(visit.id, buildMediaFields({ kind }), bytes));
}

describe('a refusal names the limit of', () => {
  it('500 entries per /sync', async () => {
    expectLimitError(await postEntries(Array(1_000_000).fill(0)), 500);
  });

  it('4 MB per /sync', async () => {
    expectLimitError(await postEntries(['x'.repeat(4 * MEGABYTE)]), 4 * MEGABYTE);
  });

  it('64 KB per other JSON body', async () => {
    const response = await context.promoter.postJson('/auth/login', 'x'.repeat(65_536));

    expectLimitError(await readResult(response), 65_536);
  });

  it('10 MB per photo', async () => {
    expectLimitError(await uploadFile('photo', Buffer.alloc(10 * MEGABYTE + 1)), 10 * MEGABYTE);
  });

  it('60 MB per video', async () => {
    expectLimitError(await uploadFile('video', Buffer.alloc(60 * MEGABYTE + 1)), 60 * MEGABYTE);
  });

  it('50 million pixels per photo', async () => {
    const bytes = await createJpeg({ width: 777, height: 777 });
    // The frame header holds the precision, the height and the width.
    const sizeOffset = bytes.indexOf(Buffer.from([8, 3, 9, 3, 9])) + 1;
    bytes.writeUInt16BE(16_000, sizeOffset);
    bytes.writeUInt16BE(16_000, sizeOffset + 2);

    expectLimitError(await uploadFile('photo', bytes), 50_000_000);
  });

  it('500 questions per template', async () => {
    const template = buildTemplate({ questions: Array(501).fill(null) });

    expectLimitError(await sendRecord(context.supervisor, 'survey_templates', template), 500);
  });

  it('5,000 characters per text answer', async () => {
    const response = buildResponse({ visit: context.visit, answers: { notes: 'x'.repeat(5001) } });

    expectLimitError(await sendRecord(context.promoter, 'survey_responses', response), 5000);
  });

  it.each(['/plan', '/visits', '/reports/summary'])('92 days per range of %s', async (path) => {
    const { promoter, visit } = context;
    const range = `startDate=${visit.planDate}&endDate=${addCalendarDays(visit.planDate, 92)}`;

    const response = await promoter.request(`${path}?promoterId=${promoter.id}&${range}`);

    expectLimitError(await readResult(response), 92);
  });
});

describe('an oversized array', () => {
  it('is refused before any item is read', () => {
    const readProperty = vi.fn();
    const entries = Array(501).fill(new Proxy({}, { get: readProperty }));
    const body = { sentAt: new Date().toISOString(), entries };

    expect(() => parseSyncRequest(body)).toThrow('at most 500 items');
    expect(readProperty).not.toHaveBeenCalled();
  });
});
