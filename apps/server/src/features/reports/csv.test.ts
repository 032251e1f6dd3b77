import {
  buildAttendance,
  buildCheckOut,
  buildMissedVisitReport,
  buildQuestion,
  buildQuestionProduct,
} from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit } from '../../../test/factories';
import {
  createAnsweredVisit,
  createVisitWithPendingPhoto,
  readCsvRows,
  requestReport,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

async function readVisitRow(buildAttendances, query = {}) {
  const context = await createPlannedVisit(api);
  const attendances = buildAttendances({ visitId: context.visit.id });
  await context.promoter.saveRecords('attendances', attendances);
  return (await readCsvRows(context, 'visits', query))[0];
}

describe('visits table', () => {
  it("gives times on the promoter's clock", async () => {
    const row = await readVisitRow((fields) => [
      buildAttendance({ ...fields, at: '2026-03-03T02:05:00Z', utcOffsetMinutes: -360 }),
    ]);

    expect(row['Check-in']).toBe('2026-03-02 20:05');
  });

  it('sums the permanence of a re-entered visit', async () => {
    const row = await readVisitRow((fields) => [
      buildAttendance({ ...fields, at: '2026-03-02T16:00:00Z' }),
      buildCheckOut({ ...fields, at: '2026-03-02T16:20:00Z' }),
      buildAttendance({ ...fields, at: '2026-03-02T17:00:00Z', sequenceNumber: 3 }),
      buildCheckOut({ ...fields, at: '2026-03-02T17:05:30Z', sequenceNumber: 4 }),
    ]);

    expect(row).toMatchObject({ 'Check-out': '2026-03-02 11:05', 'Time on site (min)': '25.5' });
  });

  it('leaves the permanence of an open visit blank', async () => {
    const row = await readVisitRow((fields) => [buildAttendance(fields)]);

    expect(row).toMatchObject({ Status: 'In progress', 'Time on site (min)': '' });
  });

  it.each([
    ['en', { Flags: 'Simulated location' }],
    ['es', { Observaciones: 'Ubicación simulada' }],
    ['pt', { Ocorrências: 'Localização simulada' }],
  ])('names headings and flags in language %s', async (language, expected) => {
    const row = await readVisitRow(
      (fields) => [buildAttendance({ ...fields, isMockLocation: true })],
      { language },
    );

    expect(row).toMatchObject(expected);
  });

  it('gives the reason and the multi-line note of a missed visit', async () => {
    const context = await createPlannedVisit(api);
    const report = buildMissedVisitReport({ visit: context.visit, note: 'Closed\nuntil Monday' });
    await context.promoter.saveRecords('missed_visit_reports', [report]);

    expect(await readCsvRows(context, 'visits')).toMatchObject([
      { Status: 'Not visited', 'Reason not visited': 'Store is closed', Note: report.note },
    ]);
  });

  it('counts the files that have not arrived', async () => {
    const context = await createVisitWithPendingPhoto(api);

    expect(await readCsvRows(context, 'visits')).toMatchObject([{ 'Files not yet received': '1' }]);
  });
});

describe('answers table', () => {
  it('has one row per product', async () => {
    const products = ['Orange', 'Lime'].map((name) => buildQuestionProduct({ name }));
    const price = { [products[0].id]: 0, [products[1].id]: 'not_on_shelf' };
    const questions = [buildQuestion({ products })];
    const context = await createAnsweredVisit(api, { questions }, { price });

    expect(await readCsvRows(context, 'answers')).toMatchObject([
      { Product: 'Orange', Answer: '0' },
      { Product: 'Lime', Answer: 'Not on shelf' },
    ]);
  });

  it('keeps the label of the version that was answered', async () => {
    const context = await createAnsweredVisit(api, {}, { price: 12.5 });
    const questions = [buildQuestion({ label: 'Renamed' })];
    await context.supervisor.saveRecords('survey_templates', [{ ...context.template, questions }]);

    expect(await readCsvRows(context, 'answers')).toMatchObject([{ Question: 'Promo price' }]);
  });

  it("flattens a web survey's answers", async () => {
    const template = { kind: 'web', webUrl: 'https://example.com/survey', questions: [] };
    const context = await createAnsweredVisit(api, template, { brands: ['Pomela'] });

    expect(await readCsvRows(context, 'answers')).toMatchObject([
      { Question: 'brands / 1', Answer: 'Pomela' },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the text %s', async (text) => {
    const questions = [buildQuestion({ id: 'comment', type: 'text' })];
    const context = await createAnsweredVisit(api, { questions }, { comment: text });

    expect(await readCsvRows(context, 'answers')).toMatchObject([{ Answer: `'${text}` }]);
  });

  it.each(['a,b', 'a;b', '"a" and "b"', 'a\r\nb'])(
    'keeps the text %j in one cell',
    async (text) => {
      const questions = [buildQuestion({ id: 'comment', type: 'text' })];
      const context = await createAnsweredVisit(api, { questions }, { comment: text });

      expect(await readCsvRows(context, 'answers')).toMatchObject([{ Answer: text }]);
    },
  );

  it('writes a negative number unescaped, in the convention of the language', async () => {
    const questions = [buildQuestion({ id: 'degrees', type: 'number' })];
    const context = await createAnsweredVisit(api, { questions }, { degrees: -4.5 });

    const response = await requestReport(context, 'answers.csv', { language: 'pt' });

    expect(await response.text()).toContain(';-4,5;');
  });
});

it('lists a zero-sales alert under its question', async () => {
  const questions = [
    buildQuestion({ id: 'units', type: 'number', label: 'Units', zeroSalesFlag: true }),
  ];
  const context = await createAnsweredVisit(api, { questions }, { units: 0 });

  expect(await readCsvRows(context, 'alerts')).toMatchObject([
    { Alert: 'Zero sales', Question: 'Units', Status: 'Open' },
  ]);
});

it('starts a file with the UTF-8 byte order mark', async () => {
  const response = await requestReport(await createPlannedVisit(api), 'visits.csv');

  expect(Buffer.from(await response.arrayBuffer()).toString('hex', 0, 3)).toBe('efbbbf');
});
