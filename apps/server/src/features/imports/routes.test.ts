import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildQuestionProduct, buildStore, buildTemplate } from '@field-visit/domain/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createTeam, getPlan } from '../../../test/factories';
import { createUniqueText, importLines, postImportFile, STORE_HEADER } from '../../../test/imports';
import { createRecurringAssignment } from '../../../test/recurring-assignments';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

async function listStoresNamed(user, name) {
  return (await user.getJson('/stores')).stores.filter((store) => store.name === name);
}

async function setUpStoreImport() {
  const name = createUniqueText();
  const line = `00${name},${name},Liverpool 88,19.4262,-99.1611`;
  return { ...(await createTeam(api)), name, line };
}

describe('a store import', () => {
  it('previews without saving', async () => {
    const { supervisor, name, line } = await setUpStoreImport();

    const preview = await importLines(supervisor, 'stores/preview', [STORE_HEADER, line]);

    expect(preview.rows).toMatchObject([{ rowNumber: 2, status: 'new', values: { name } }]);
    expect(await listStoresNamed(supervisor, name)).toEqual([]);
  });

  it('saves a valid row although another row has a problem', async () => {
    const { supervisor, name, line } = await setUpStoreImport();

    await importLines(supervisor, 'stores', [STORE_HEADER, line, 'x,Alba,Sur 1,,-99.1']);

    expect(await listStoresNamed(supervisor, name)).toMatchObject([{ code: `00${name}` }]);
  });

  it('names the cause of each problem row', async () => {
    const { supervisor, line } = await setUpStoreImport();
    const lines = [STORE_HEADER, line, 'x,Alba,Sur 1,,-99.1', line, 'y,Alba,Sur 1,19,4,-99,1'];

    const { rows } = await importLines(supervisor, 'stores', lines);

    expect(rows.map(({ problem }) => problem)).toEqual([
      undefined,
      { code: 'missing', field: 'lat' },
      { code: 'duplicate', rowNumber: 2 },
      { code: 'extra_cells' },
    ]);
  });

  it('changes nothing the second time', async () => {
    const { supervisor, name, line } = await setUpStoreImport();
    await importLines(supervisor, 'stores', [STORE_HEADER, line]);
    const storesBefore = await listStoresNamed(supervisor, name);

    await importLines(supervisor, 'stores', [STORE_HEADER, line]);

    expect(await listStoresNamed(supervisor, name)).toEqual(storesBefore);
  });

  it('creates a store once when two imports run together', async () => {
    const { supervisor, name } = await setUpStoreImport();
    const lines = [STORE_HEADER, `,${name},Liverpool 88,19.4,-99.1`];

    await Promise.all([1, 2].map(() => importLines(supervisor, 'stores', lines)));

    expect(await listStoresNamed(supervisor, name)).toHaveLength(1);
  });

  it('updates the store that has the code, and keeps what the file leaves out', async () => {
    const { supervisor, name, line } = await setUpStoreImport();
    const store = buildStore({ code: `00${name}`, radiusM: 300 });
    await supervisor.saveRecords('stores', [store]);

    await importLines(supervisor, 'stores', [STORE_HEADER, line]);

    expect(await listStoresNamed(supervisor, name)).toMatchObject([
      { id: store.id, address: 'Liverpool 88', chain: store.chain, radiusM: 300 },
    ]);
  });

  it('gives its code to the store that has the same name and address', async () => {
    const { supervisor, name, line } = await setUpStoreImport();
    const store = buildStore({ name, address: 'LIVERPOOL  88' });
    await supervisor.saveRecords('stores', [store]);

    await importLines(supervisor, 'stores', [STORE_HEADER, line]);

    expect(await listStoresNamed(supervisor, name)).toMatchObject([
      { id: store.id, code: `00${name}` },
    ]);
  });

  it('recognizes a store after Excel has dropped the leading zeros of its code', async () => {
    const { supervisor, line } = await setUpStoreImport();
    await importLines(supervisor, 'stores', [STORE_HEADER, line]);

    const { rows } = await importLines(supervisor, 'stores', [STORE_HEADER, line.slice(2)]);

    expect(rows).toMatchObject([{ status: 'unchanged' }]);
  });

  it('saves nothing when a later write fails', async () => {
    const { supervisor, promoter, name, line } = await setUpStoreImport();
    await sql`ALTER TABLE recurring_assignments
      ADD CHECK (promoter_id <> ${sql.lit(promoter.id)})`.execute(api.database);
    const lines = [`${STORE_HEADER},Promoter,Weekdays`, `${line},${promoter.username},Mon`];

    const { code } = await importLines(supervisor, 'stores', lines);

    expect(code).toBe('internal_error');
    expect(await listStoresNamed(supervisor, name)).toEqual([]);
  });
});

describe('a store file with routes', () => {
  const header = `${STORE_HEADER},Promoter,Weekdays,Time,Surveys`;

  it('combines the rows of one store and promoter into one route', async () => {
    const { supervisor, promoter, name, line } = await setUpStoreImport();
    const template = buildTemplate({ title: name });
    await supervisor.saveRecords('survey_templates', [template]);
    const lines = ['Mon', 'Thu'].map((day) => `${line},daniela ortega,${day},9:30,${name}`);

    await importLines(supervisor, 'stores', [header, ...lines]);

    const today = toCalendarDate(new Date());
    const { visits } = await getPlan(
      promoter,
      addCalendarDays(today, 1),
      addCalendarDays(today, 7),
    );
    const expectedVisit = { plannedTime: '09:30', templateIds: [template.id] };
    expect(visits).toMatchObject([expectedVisit, expectedVisit]);
  });

  it.each([
    ['unchanged', 'Mon'],
    ['updated', 'Tue'],
  ])('previews a row as %s when its weekday goes from Mon to %s', async (status, day) => {
    const { supervisor, promoter, line } = await setUpStoreImport();
    await importLines(supervisor, 'stores', [header, `${line},${promoter.username},Mon`]);

    const lines = [header, `${line},${promoter.username},${day}`];

    expect((await importLines(supervisor, 'stores/preview', lines)).rows).toMatchObject([
      { status },
    ]);
  });

  it('skips a row whose promoter has several routes at the store', async () => {
    const { supervisor, promoter, store, assignment } = await createRecurringAssignment(api, {
      weekdays: [1],
    });
    const secondAssignment = { ...assignment, id: randomUUID(), weekdays: [4] };
    await supervisor.saveRecords('recurring_assignments', [secondAssignment]);
    const line = `,${store.name},"${store.address}",19.4,-99.1,${promoter.username},Mon Thu`;

    const { rows } = await importLines(supervisor, 'stores', [header, line]);

    expect(rows).toMatchObject([{ problem: { code: 'several_routes' } }]);
  });

  it('refuses a promoter of another team', async () => {
    const { supervisor, line } = await setUpStoreImport();
    const { promoter } = await createTeam(api);

    const lines = [header, `${line},${promoter.username},Mon`];

    expect((await importLines(supervisor, 'stores', lines)).rows).toMatchObject([
      { problem: { code: 'unknown_reference', field: 'promoter' } },
    ]);
  });
});

describe('a product import', () => {
  it('matches a product by its barcode', async () => {
    const { supervisor } = await createTeam(api);
    await importLines(supervisor, 'products', ['Producto;EAN', 'Brisal Lime;0200417001339']);

    await importLines(supervisor, 'products', ['Name,UPC', 'Brisal Lime 600 ml,200417001339']);

    expect((await supervisor.getJson('/products')).products).toMatchObject([
      { name: 'Brisal Lime 600 ml', barcode: '0200417001339' },
    ]);
  });

  it('skips a row with the code of one product and the barcode of another', async () => {
    const { supervisor } = await createTeam(api);
    const header = 'Name,Code,Barcode';
    await importLines(supervisor, 'products', [header, 'Lime,A1,111', 'Mango,A2,222']);

    const { rows } = await importLines(supervisor, 'products', [header, 'Lime,A1,222']);

    expect(rows).toMatchObject([{ problem: { code: 'ambiguous_match' } }]);
  });

  it('matches the active product when an archived one has the same code', async () => {
    const { supervisor } = await createTeam(api);
    await supervisor.saveRecords('products', [
      buildQuestionProduct({ name: 'Cola 500 ml', code: 'B1', archived: true }),
      buildQuestionProduct({ name: 'Cola 600 ml', code: 'B1' }),
    ]);

    const { rows } = await importLines(supervisor, 'products', ['Name,Code', 'Cola 600 ml,B1']);

    expect(rows).toMatchObject([{ status: 'unchanged' }]);
  });
});

describe('an import request', () => {
  it('is refused for a promoter', async () => {
    const { promoter, line } = await setUpStoreImport();

    expect((await importLines(promoter, 'stores', [STORE_HEADER, line])).code).toBe('forbidden');
  });

  it('is refused while a required field has no column', async () => {
    const { supervisor } = await createTeam(api);

    const error = await importLines(supervisor, 'stores', ['Name,Address', 'Alba,Sur 1']);

    expect(error).toMatchObject({ code: 'invalid_request', details: { field: 'mapping.lat' } });
  });

  it('is refused above 10 MB', async () => {
    const { supervisor } = await createTeam(api);

    const response = await postImportFile(supervisor, 'stores', 'a'.repeat(10 * 1024 * 1024 + 1));

    expect((await response.json()).details.reason).toBe('too_many_bytes');
  });

  it('is refused for a small workbook whose last cell is at the end of the grid', async () => {
    const { supervisor } = await createTeam(api);
    const entries = unzipSync(await writeXlsxFile([['Name'], ['Alba']]).toBuffer());
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace('</sheetData>', lastRow));

    const response = await postImportFile(supervisor, 'products/preview', zipSync(entries));

    expect((await response.json()).details.reason).toBe('too_many_cells');
  });
});
