import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readSourceTable } from './source-table';

const HEADER = 'code,name,address,lat,lng';
const ROW = '0042,Súper Nopal,Av. Cuauhtémoc 868,19.39412,-99.15571';
const CLEAN_TEXT = `${HEADER}\n${ROW}\n`;
const EXPECTED_CELLS = {
  code: '0042',
  name: 'Súper Nopal',
  address: 'Av. Cuauhtémoc 868',
  lat: '19.39412',
  lng: '-99.15571',
};

function readStoreFile(content, options = {}) {
  return readSourceTable({ kind: 'stores', bytes: Buffer.from(content), options });
}

async function readCells(content, options) {
  return (await readStoreFile(content, options)).rows.map(({ cells }) => cells);
}

describe('a CSV file', () => {
  it.each([
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['a UTF-8 byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
    ['a title above the header', `Tiendas, enero\n\n${CLEAN_TEXT}`],
    ['empty rows', `${HEADER}\n,,,,\n\n${ROW}\n,,,,\n`],
    ['an extra column', `notes,${HEADER}\nnone,${ROW}`],
    ['a repeated header', `${CLEAN_TEXT}${HEADER}`],
    ['Spanish headers', `CÓDIGO,Nombre de la tienda,Dirección,Latitud,Longitud\n${ROW}`],
    ['Portuguese headers', `Cód. loja,nome da loja,ENDEREÇO,Latitude,Longitude\n${ROW}`],
    ['a code wrapped as a formula', CLEAN_TEXT.replace('0042', '="0042"')],
  ])('with %s reads like a clean one', async (_, content) => {
    expect(await readCells(content)).toEqual([EXPECTED_CELLS]);
  });

  it('with a title, semicolons and decimal commas is split at the semicolons', async () => {
    const text = 'Lojas\nnome;endereço;lat;lng\nA;Rua 1;-23,5;-46,6\nB;Rua 2;-23,6;-46,7';

    expect((await readCells(text))[0]).toMatchObject({ lat: '-23,5', lng: '-46,6' });
  });

  it('keeps the punctuation of Windows-1252', async () => {
    const bytes = Buffer.from(CLEAN_TEXT.replace('Súper Nopal', 'Sam\x92s'), 'latin1');

    expect((await readCells(bytes))[0].name).toBe('Sam’s');
  });

  it.each(['utf8', 'latin1'])(
    'in %s whose only accent is on row 5,002 is decoded',
    async (encoding) => {
      const text = `${HEADER}\n${'1,Alba,Liverpool 88,19.4,-99.1\n'.repeat(5000)}${ROW}`;

      expect((await readCells(Buffer.from(text, encoding))).at(-1)).toEqual(EXPECTED_CELLS);
    },
  );

  it('numbers rows as a spreadsheet application does', async () => {
    const { rows } = await readStoreFile(`Title\n\n${HEADER}\n\n${ROW}`);

    expect(rows[0].rowNumber).toBe(5);
  });

  it.each([
    ['empty', ''],
    ['empty', HEADER],
    ['unreadable', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0, 0, 0])],
    ['unbalanced_quote', `${HEADER}\n1,"Alba,Liverpool 88,19.4,-99.1\n${ROW}`],
    ['too_many_rows', `${HEADER}\n${'a,b\n'.repeat(50_001)}`],
    ['too_many_columns', `${HEADER}\n${'a,'.repeat(201)}`],
  ])('is refused with reason %s (case %#)', async (reason, content) => {
    await expect(readStoreFile(content)).rejects.toMatchObject({ details: { reason } });
  });
});

describe('a workbook', () => {
  const storeSheet = {
    sheet: 'North',
    data: [HEADER.split(','), ['0042', 'Súper Nopal', 'Av. Cuauhtémoc 868', 19.39412, -99.15571]],
  };

  it('is read from the sheet that has the header', async () => {
    const notesSheet = { sheet: 'Notes', data: [['Fill in the next sheet'], ['Thank you']] };
    const bytes = await writeXlsxFile([notesSheet, storeSheet]).toBuffer();

    expect(await readCells(bytes)).toEqual([EXPECTED_CELLS]);
  });

  it('is read from the sheet that the options name', async () => {
    const southSheet = { sheet: 'South', data: [HEADER.split(','), ['7', 'Alba', 'Sur 1', 1, 2]] };
    const bytes = await writeXlsxFile([storeSheet, southSheet]).toBuffer();

    expect(await readCells(bytes, { sheetName: 'South' })).toMatchObject([{ name: 'Alba' }]);
  });

  it('gives a time cell as HH:mm', async () => {
    const data = [
      [...storeSheet.data[0], 'time'],
      [...storeSheet.data[1], { value: 9.5 / 24, type: Number, format: 'hh:mm' }],
    ];

    expect(await readCells(await writeXlsxFile(data).toBuffer())).toMatchObject([
      { plannedTime: '09:30' },
    ]);
  });

  it('is refused when it expands beyond the limit', async () => {
    const bytes = zipSync({ 'xl/sheet1.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 });

    await expect(readStoreFile(bytes)).rejects.toMatchObject({
      details: { reason: 'too_many_cells' },
    });
  });

  it('is refused when it is truncated', async () => {
    const bytes = await writeXlsxFile([storeSheet]).toBuffer();

    await expect(readStoreFile(bytes.subarray(0, 900))).rejects.toMatchObject({
      details: { reason: 'unreadable' },
    });
  });
});

describe('the column mapping', () => {
  it('reports a required field that no header names', async () => {
    const { layout } = await readStoreFile(CLEAN_TEXT.replace('name', 'unit'));

    expect(layout.unresolvedFields).toEqual([{ field: 'name', cause: 'no_column' }]);
  });

  it('does not choose between two columns with the same header', async () => {
    const { layout } = await readStoreFile(`${HEADER},Name\n${ROW},Other`);

    expect(layout.unresolvedFields).toEqual([{ field: 'name', cause: 'several_columns' }]);
  });

  it('follows a correction', async () => {
    const [cells] = await readCells(CLEAN_TEXT, { mapping: { name: 0, code: null } });

    expect(cells).toEqual({ ...EXPECTED_CELLS, name: '0042', code: undefined });
  });
});
