import {
  ApiError,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
  type ImportLayout,
} from '@field-visit/domain';
import { createHeaderMatcher, type HeaderMatch } from './headers';

function listRequiredFields(kind: ImportKind, mapping: ColumnMapping): ImportField[] {
  if (kind === 'products') return ['name'];
  if (kind === 'users') return ['username', 'fullName'];
  const positionFields = mapping.coordinates === null ? (['lat', 'lng'] as const) : [];
  return ['name', 'address', ...positionFields];
}

/** The indexes of the columns whose header matches `field` best. */
function listBestIndexes(field: ImportField, matches: (HeaderMatch | undefined)[]): number[] {
  const ranks = matches.map((match) => (match?.field === field ? match.rank : Infinity));
  const bestRank = Math.min(...ranks);
  return bestRank === Infinity
    ? []
    : [...ranks.keys()].filter((index) => ranks[index] === bestRank);
}

/** Maps each field by its header, except where `corrections` names its column. */
export function mapColumns(
  kind: ImportKind,
  headers: string[],
  corrections: ColumnMapping = {},
): Pick<ImportLayout, 'mapping' | 'unresolvedFields'> {
  const matches = headers.map(createHeaderMatcher(kind));
  const mapping: ColumnMapping = {};
  const ambiguousFields: ImportField[] = [];
  for (const field of IMPORT_FIELDS[kind]) {
    const correction = corrections[field];
    if ((correction ?? 0) >= headers.length) {
      const message = `mapping.${field} must be below ${headers.length}, received ${correction}`;
      throw new ApiError('invalid_request', message, { field: `mapping.${field}` });
    }
    const [index = null, ...otherIndexes] =
      correction === undefined ? listBestIndexes(field, matches) : [correction];
    mapping[field] = otherIndexes.length > 0 ? null : index;
    if (otherIndexes.length > 0) ambiguousFields.push(field);
  }

  const missingFields = listRequiredFields(kind, mapping).filter(
    (field) => mapping[field] === null && !ambiguousFields.includes(field),
  );
  const unresolvedFields = [
    ...missingFields.map((field) => ({ field, cause: 'no_column' as const })),
    ...ambiguousFields.map((field) => ({ field, cause: 'several_columns' as const })),
  ];
  return { mapping, unresolvedFields };
}
