/** The fields that a column can be mapped to, in the order that users see them. */
export const IMPORT_FIELDS = {
  stores: [
    'name',
    'address',
    'lat',
    'lng',
    'coordinates',
    'code',
    'chain',
    'radiusM',
    'promoter',
    'weekdays',
    'plannedTime',
    'intervalWeeks',
    'surveys',
  ],
  products: ['name', 'code', 'barcode', 'brand'],
  users: ['username', 'fullName', 'role', 'supervisor', 'email'],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** Users are imported from the command line only. */
export const APP_IMPORT_KINDS = ['stores', 'products'] as const;
export type AppImportKind = (typeof APP_IMPORT_KINDS)[number];

/** Zero-based column indexes. Null means that the field is not imported. */
export type ColumnMapping = Partial<Record<ImportField, number | null>>;

/** The user's corrections to what the server detects. */
export interface ImportOptions {
  sheetName?: string;
  mapping?: ColumnMapping;
}

export type ImportFileReason =
  | 'empty'
  | 'unreadable'
  | 'unbalanced_quote'
  | 'too_many_bytes'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'too_many_cells';

/** The `details` of an error that refuses a whole file. */
export type ImportFileProblem = { reason: ImportFileReason; limit?: number; rowNumber?: number };

/** Why one row is skipped. */
export type ImportProblem =
  | { code: 'extra_cells' | 'ambiguous_match' | 'several_routes' }
  | { code: 'duplicate'; rowNumber: number }
  | { code: 'missing' | 'unreadable_text'; field: ImportField }
  | { code: 'too_long'; field: ImportField; limit: number }
  | { code: 'out_of_range'; field: ImportField; value: string; min: number; max: number }
  | {
      code: 'invalid' | 'scientific_notation' | 'unknown_reference' | 'ambiguous_reference';
      field: ImportField;
      value: string;
    };

export type ImportValues = Partial<Record<ImportField, string | number | null>>;

export type ImportStatus = 'new' | 'updated' | 'unchanged' | 'problem';

export interface ImportRow {
  /** As a spreadsheet application numbers it. */
  rowNumber: number;
  status: ImportStatus;
  /** What will be stored, or the cells as they were read if the row has a problem. */
  values: ImportValues;
  /** The stored value of each field that an update changes. */
  previousValues?: ImportValues;
  /** How many weekly routes the row creates or changes. */
  routeCount?: number;
  problem?: ImportProblem;
}

export interface ImportLayout {
  /** Empty for a CSV file. */
  sheetNames: string[];
  sheetName: string | undefined;
  headerRowNumber: number;
  columns: { header: string; example: string }[];
  mapping: ColumnMapping;
  /** The fields that need a column before any row can be read. */
  unresolvedFields: { field: ImportField; cause: 'no_column' | 'several_columns' }[];
  rowCount: number;
}

export interface ImportPreview extends ImportLayout {
  counts: Record<ImportStatus, number>;
  routeCount: number;
  /** The HTTP API lists only the first rows of each status. */
  rows: ImportRow[];
}

/** A, B, …, Z, AA: a zero-based column index as a spreadsheet application shows it. */
export function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}
