// SpreadsheetML (ECMA-376), written a batch of rows at a time. write-excel-file holds every cell
// in memory, which is 600 MB for 10,000 visits, and outputs nothing until it has them all.
import { formatColumnLetters } from '@field-visit/domain';
import type { CellValue } from '../tables/table';
import { buildStylesXml, STYLE_NAMES, type StyleName } from './styles';
import { escapeXml, NAMESPACES, XML_DECLARATION } from './xml';
import { generateZip, type ZipEntry } from './zip';

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FROZEN_ROW_XML = `<sheetViews><sheetView workbookViewId="0">
  <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>`;

export interface Cell {
  /** A string is stored as text, which a spreadsheet never evaluates. */
  value: CellValue;
  style: StyleName;
}

export interface Sheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  /** Freezes the first row, and adds filter buttons to it. */
  isTable: boolean;
  rowBatches: Iterable<Cell[][]> | AsyncIterable<Cell[][]>;
}

/** A file of the archive that another file refers to. */
interface Part extends ZipEntry {
  type: 'officeDocument' | 'worksheet' | 'styles' | 'sharedStrings';
}

/** Each distinct text of the workbook, with the index by which cells refer to it. */
type SharedStrings = Map<string, number>;

function addSharedString(sharedStrings: SharedStrings, text: string): number {
  const index = sharedStrings.get(text) ?? sharedStrings.size;
  sharedStrings.set(text, index);
  return index;
}

function formatRow(cells: Cell[], rowNumber: number, sharedStrings: SharedStrings): string {
  const elements = cells.map(({ value, style }, columnIndex) => {
    if (value === null || value === '') return '';
    const reference = formatColumnLetters(columnIndex) + rowNumber;
    const attributes = `r="${reference}" s="${STYLE_NAMES.indexOf(style)}"`;
    return typeof value === 'number'
      ? `<c ${attributes}><v>${value}</v></c>`
      : `<c ${attributes} t="s"><v>${addSharedString(sharedStrings, value)}</v></c>`;
  });
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

function formatLastColumn({ columnWidths }: Sheet): string {
  return formatColumnLetters(columnWidths.length - 1);
}

async function* generateSheetXml(sheet: Sheet, sharedStrings: SharedStrings) {
  const columns = sheet.columnWidths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${NAMESPACES.spreadsheet}">`;
  if (sheet.isTable) yield FROZEN_ROW_XML;
  yield `<cols>${columns.join('')}</cols><sheetData>`;
  let rowCount = 0;
  for await (const rows of sheet.rowBatches) {
    yield rows.map((row, index) => formatRow(row, rowCount + index + 1, sharedStrings)).join('');
    rowCount += rows.length;
  }
  yield '</sheetData>';
  if (sheet.isTable) yield `<autoFilter ref="A1:${formatLastColumn(sheet)}1"/>`;
  yield '</worksheet>';
}

function* generateSharedStringsXml(sharedStrings: SharedStrings) {
  yield `${XML_DECLARATION}<sst xmlns="${NAMESPACES.spreadsheet}">`;
  for (const text of sharedStrings.keys()) {
    yield `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`;
  }
  yield '</sst>';
}

/** Sheet N is the workbook's relationship N. Excel expects a defined name for each filter. */
function buildWorkbookXml(sheets: Sheet[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const filterNames = sheets.map((sheet, index) => {
    if (!sheet.isTable) return '';
    const range = `'${escapeXml(sheet.name)}'!$A$1:$${formatLastColumn(sheet)}$1`;
    return `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${range}</definedName>`;
  });
  return `${XML_DECLARATION}
    <workbook xmlns="${NAMESPACES.spreadsheet}" xmlns:r="${NAMESPACES.relationshipTypes}">
      <bookViews><workbookView/></bookViews>
      <sheets>${sheetElements.join('')}</sheets>
      <definedNames>${filterNames.join('')}</definedNames>
    </workbook>`;
}

/** A relationship's target is relative to `baseDirectory`. */
function buildRelationshipsXml(parts: Part[], baseDirectory: string): string {
  const elements = parts.map(
    ({ type, path }, index) => `<Relationship Id="rId${index + 1}"
      Type="${NAMESPACES.relationshipTypes}/${type}" Target="${path.slice(baseDirectory.length)}"/>`,
  );
  return `${XML_DECLARATION}
    <Relationships xmlns="${NAMESPACES.relationships}">${elements.join('')}</Relationships>`;
}

function buildContentTypesXml(parts: Part[]): string {
  const elements = parts.map(({ type, path }) => {
    const subtype = type === 'officeDocument' ? 'sheet.main' : type;
    return `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${subtype}+xml"/>`;
  });
  return `${XML_DECLARATION}
    <Types xmlns="${NAMESPACES.contentTypes}">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${elements.join('')}
    </Types>`;
}

/** Only the distinct texts stay in memory. `dateFormat` is a number format such as `dd/mm/yyyy`. */
export function generateXlsx(sheets: Sheet[], dateFormat: string): AsyncGenerator<Uint8Array> {
  const sharedStrings: SharedStrings = new Map();
  const workbook: Part = {
    type: 'officeDocument',
    path: 'xl/workbook.xml',
    content: [buildWorkbookXml(sheets)],
  };
  const parts: Part[] = [
    ...sheets.map((sheet, index) => ({
      type: 'worksheet' as const,
      path: `xl/worksheets/sheet${index + 1}.xml`,
      content: generateSheetXml(sheet, sharedStrings),
    })),
    { type: 'styles', path: 'xl/styles.xml', content: [buildStylesXml(dateFormat)] },
    // After the sheets, because writing them fills `sharedStrings`.
    {
      type: 'sharedStrings',
      path: 'xl/sharedStrings.xml',
      content: generateSharedStringsXml(sharedStrings),
    },
  ];
  return generateZip([
    { path: '[Content_Types].xml', content: [buildContentTypesXml([workbook, ...parts])] },
    { path: '_rels/.rels', content: [buildRelationshipsXml([workbook], '')] },
    { path: 'xl/_rels/workbook.xml.rels', content: [buildRelationshipsXml(parts, 'xl/')] },
    workbook,
    ...parts,
  ]);
}
