import { MAX_WORKBOOK_ROW_COUNT } from '@field-visit/domain';
import { buildAttendance, buildQuestion } from '@field-visit/domain/test';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit } from '../../../../test/factories';
import {
  createAnsweredVisit,
  createVisitWithPendingPhoto,
  requestReport,
} from '../../../../test/reports';
import { setUpTestServer } from '../../../../test/set-up-test-server';

const api = setUpTestServer();

const WEB_TEMPLATE = { kind: 'web', webUrl: 'https://example.com/survey', questions: [] };

describe('GET /reports/workbook.xlsx', () => {
  async function readSheets(context) {
    const response = await requestReport(context, 'workbook.xlsx');
    const sheets = await readWorkbook(Buffer.from(await response.arrayBuffer()));
    return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
  }

  it('stores numbers, dates and formula-like text each as its own type', async () => {
    const questions = [buildQuestion(), buildQuestion({ id: 'comment', type: 'text' })];
    const context = await createAnsweredVisit(api, { questions }, { price: 12.5, comment: '=1+1' });

    const [headings, ...rows] = (await readSheets(context)).Answers;

    const date = new Date(context.visit.planDate);
    expect(rows.map((row) => [row[0], row[headings.indexOf('Answer')]])).toEqual([
      [date, 12.5],
      [date, '=1+1'],
    ]);
  });

  it.each(['<b> & "c"', 'line 1\nline 2', 'bell \u0007', '_x0041_', 'Ñandú 🛒'])(
    'keeps the text %j',
    async (comment) => {
      const questions = [buildQuestion({ id: 'comment', type: 'text' })];
      const context = await createAnsweredVisit(api, { questions }, { comment });

      const [headings, row] = (await readSheets(context)).Answers;

      expect(row[headings.indexOf('Answer')]).toBe(comment);
    },
  );

  it("stores a check-in as a date and time on the promoter's clock", async () => {
    const context = await createPlannedVisit(api);
    const fields = {
      visitId: context.visit.id,
      at: '2026-03-03T00:00:00Z',
      utcOffsetMinutes: -360,
    };
    await context.promoter.saveRecords('attendances', [buildAttendance(fields)]);

    const [headings, row] = (await readSheets(context)).Visits;

    expect(row[headings.indexOf('Check-in')]).toEqual(new Date('2026-03-02T18:00:00Z'));
  });

  it('keeps the order of rows that span several batches', async () => {
    const values = Array.from({ length: 600 }, (_, index) => index);
    const context = await createAnsweredVisit(api, WEB_TEMPLATE, { values });

    const [headings, ...rows] = (await readSheets(context)).Answers;

    expect(rows.map((row) => row[headings.indexOf('Answer')])).toEqual(values);
  });

  it('says how many files have not arrived', async () => {
    const sheets = await readSheets(await createVisitWithPendingPhoto(api));

    expect(sheets.Summary).toContainEqual(['Files not yet received', 1]);
  });

  it('refuses more rows than the limit', async () => {
    const context = await createAnsweredVisit(api, WEB_TEMPLATE, {});
    await api.database
      .updateTable('surveyResponses')
      .set({ answers: JSON.stringify({ values: Array(MAX_WORKBOOK_ROW_COUNT).fill(1) }) })
      .where('id', '=', context.response.id)
      .execute();

    const response = await requestReport(context, 'workbook.xlsx');

    expect(await response.json()).toMatchObject({ code: 'limit_exceeded' });
  });
});
