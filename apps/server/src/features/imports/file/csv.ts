import chardet from 'chardet';
import Papa from 'papaparse';
import { buildFileError, buildUnreadableError } from './file-errors';
import { scoreHeaderRow, type HeaderMatcher } from './headers';
import { appendRow, MAX_HEADER_ROW_COUNT, type Sheet, type SheetRow } from './sheets';

/** What Excel writes for English, Spanish and Portuguese. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];
const ENCODING_SAMPLE_BYTES = 64 * 1024;
const MAX_HEADER_SEARCH_LENGTH = 64 * 1024;

function decodeText(bytes: Uint8Array): string {
  // Detection is slow, and the ASCII before the first other byte tells it nothing.
  const sampleEnd = bytes.findIndex((byte) => byte > 0x7f) + ENCODING_SAMPLE_BYTES / 2;
  const sample = bytes.subarray(Math.max(0, sampleEnd - ENCODING_SAMPLE_BYTES), sampleEnd);
  const match = chardet.analyse(sample).find(({ name }) => ENCODINGS.includes(name));
  // Without `stream`, Node 20 decodes the bytes 0x80 to 0x9F of windows-1252 as control characters.
  return new TextDecoder(match?.name ?? 'windows-1252').decode(bytes, { stream: true });
}

/** Titles and decimal commas mislead delimiter detection, and the header line has neither. */
function findHeaderLine(text: string, matchHeader: HeaderMatcher): string | undefined {
  return text
    .slice(0, MAX_HEADER_SEARCH_LENGTH)
    .split(/\n+/, MAX_HEADER_ROW_COUNT)
    .find((line) => scoreHeaderRow(line.split(/[,;|\t]/), matchHeader) > 0);
}

export function readCsvSheet(bytes: Uint8Array, matchHeader: HeaderMatcher): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw buildUnreadableError('it is binary, like an .xls or a password-protected workbook');
  }
  const sample = findHeaderLine(text, matchHeader) ?? text;
  const { delimiter } = Papa.parse(sample, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }) => {
      rowNumber += 1;
      // The parser would otherwise take the following rows as part of this cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        const message = `Row ${rowNumber} has an unbalanced quotation mark`;
        throw buildFileError({ reason: 'unbalanced_quote', rowNumber }, message);
      }
      appendRow(rows, rowNumber, data);
    },
  });
  return { name: undefined, rows };
}
