import {
  formatColumnLetters,
  type ImportField,
  type ImportLayout,
  type ImportPreview,
  type ImportProblem,
  type ImportRow,
} from '@field-visit/domain';
import { formatTable } from './format-table';

const EXPECTED_FORMATS: Partial<Record<ImportField, string>> = {
  lat: 'degrees, such as 19.39412',
  lng: 'degrees, such as -99.15571',
  coordinates: 'latitude then longitude, such as "19.39412, -99.15571"',
  radiusM: 'a number of metres',
  weekdays: 'names of days, such as "Mon, Thu"',
  plannedTime: 'a time, such as 09:30',
  intervalWeeks: '1, 2 or 4',
  surveys: 'a list of survey titles that one visit can hold',
  username: 'free of spaces',
  role: 'promoter or supervisor, and the current role for an existing user',
  email: 'an email address',
};

const EXPECTED_REFERENCES: Partial<Record<ImportField, string>> = {
  promoter: "the username or full name of an active member of the supervisor's team",
  surveys: 'the titles of active surveys',
  supervisor: 'the username of a supervisor',
};

function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case 'extra_cells':
      return 'the row has more cells than the header; quote any value that contains the delimiter';
    case 'ambiguous_match':
      return 'the row matches several records; give each its own code and barcode';
    case 'several_routes':
      return 'the promoter has several weekly routes at this store; edit them in the app';
    case 'duplicate':
      return `same record as row ${problem.rowNumber}`;
    case 'missing':
      return `${problem.field} is missing`;
    case 'unreadable_text':
      return `${problem.field} has undecodable characters; save the file as XLSX or CSV UTF-8`;
    case 'too_long':
      return `${problem.field} must have at most ${problem.limit} characters`;
    case 'out_of_range':
      return `${problem.field} must be between ${problem.min} and ${problem.max}, received ${problem.value}`;
    case 'invalid':
      return `${problem.field} must be ${EXPECTED_FORMATS[problem.field]}, received "${problem.value}"`;
    case 'scientific_notation':
      return `${problem.field} lost digits as "${problem.value}"; format the column as text`;
    case 'unknown_reference':
      return `${problem.field} must be ${EXPECTED_REFERENCES[problem.field]}, received "${problem.value}"`;
    case 'ambiguous_reference':
      return `${problem.field} "${problem.value}" matches several records`;
  }
}

/** Values are quoted as JSON, so that a control character in a cell cannot act on the terminal. */
function describeRow({ values, previousValues = {}, routeCount, problem }: ImportRow): string {
  if (problem) return describeProblem(problem).replace(/\p{Cc}/gu, '?');
  const parts = (Object.keys(values) as ImportField[])
    .filter((field) => values[field] !== null)
    .map((field) => {
      const part = `${field}=${JSON.stringify(values[field])}`;
      const previousValue = previousValues[field];
      return previousValue === undefined ? part : `${part} (was ${JSON.stringify(previousValue)})`;
    });
  return [...parts, ...(routeCount ? [`routes=${routeCount}`] : [])].join(' ');
}

function describeColumn({ columns }: ImportLayout, index: number): string {
  return `${formatColumnLetters(index)} ${JSON.stringify(columns[index]?.header)}`;
}

export function formatUnresolvedFields(layout: ImportLayout): string {
  const problems = layout.unresolvedFields.map(({ field, cause }) => {
    const reason = cause === 'no_column' ? 'No column matches' : 'Several columns match';
    return `${reason} ${field}. Pass --column ${field}=LETTER`;
  });
  const columns = layout.columns.map((_, index) => describeColumn(layout, index));
  return [...problems, `Row ${layout.headerRowNumber} has ${columns.join(', ')}`].join('\n');
}

export function formatImportPreview(preview: ImportPreview): string {
  const { counts, routeCount, sheetName, sheetNames } = preview;
  const columns = Object.entries(preview.mapping).flatMap(([field, index]) =>
    index === null ? [] : [`${field} from ${describeColumn(preview, index)}`],
  );
  const tableRows = preview.rows
    .filter(({ status }) => status !== 'unchanged')
    .map((row) => [String(row.rowNumber), row.status, describeRow(row)]);
  return [
    sheetNames.length > 1 && `Sheet "${sheetName}" of ${sheetNames.join(', ')}`,
    `Columns: ${columns.join(', ')}`,
    tableRows.length > 0 && formatTable([['ROW', 'STATUS', 'DETAILS'], ...tableRows]),
    `${counts.new} new, ${counts.updated} updated, ${counts.unchanged} unchanged, ${counts.problem} with problems`,
    routeCount > 0 && `Weekly routes created or changed: ${routeCount}`,
  ]
    .filter(Boolean)
    .join('\n');
}
