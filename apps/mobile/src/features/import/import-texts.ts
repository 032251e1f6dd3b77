import {
  ApiError,
  type AppImportKind,
  type ImportField,
  type ImportFileProblem,
  type ImportProblem,
  type ImportRow,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '@/i18n/use-format';

/** The app receives only the fields of stores and products, which all have a label. */
export function getFieldLabel(t: TFunction, field: ImportField): string {
  return t(`imports.field.${field}` as 'imports.field.name');
}

export function findFileProblem(error: Error): ImportFileProblem | undefined {
  const details = error instanceof ApiError ? error.details : undefined;
  return details?.reason === undefined ? undefined : (details as ImportFileProblem);
}

function describeProblem(t: TFunction, kind: AppImportKind, problem: ImportProblem): string {
  if (!('field' in problem)) {
    return problem.code === 'extra_cells' || problem.code === 'several_routes'
      ? t(`imports.problem.${problem.code}`)
      : t(`imports.${kind}.${problem.code}`, { replace: problem });
  }
  const { code, field } = problem;
  const replace = { ...problem, field: getFieldLabel(t, field) };
  if (code === 'out_of_range' && field === 'radiusM') {
    return t('imports.problem.radiusOutOfRange', { replace });
  }
  if (code !== 'invalid' && code !== 'unknown_reference') {
    return t(`imports.problem.${code}`, { replace });
  }
  const generalKey = `imports.problem.${code}.other` as const;
  return t([`imports.problem.${code}.${field}` as typeof generalKey, generalKey], { replace });
}

function describeUpdate(t: TFunction, { formatDistance }: Formatters, row: ImportRow): string {
  const { values, previousValues = {} } = row;
  const fields = Object.keys(previousValues) as ImportField[];
  if (fields.length === 0) return t('imports.routeChanged');
  if (fields.length === 1 && fields[0] === 'radiusM') {
    return t('imports.radiusChanged', {
      previous: formatDistance(Number(previousValues.radiusM)),
      next: formatDistance(Number(values.radiusM)),
    });
  }
  const labels = fields.map((field) => getFieldLabel(t, field));
  return t('imports.fieldsChanged', { fields: labels.join(', ') });
}

/** A row's subtitle: its problem, what it changes, or what tells it from similar rows. */
export function describeRow(
  t: TFunction,
  formatters: Formatters,
  kind: AppImportKind,
  row: ImportRow,
): string | undefined {
  if (row.problem) return describeProblem(t, kind, row.problem);
  if (row.status === 'updated') return describeUpdate(t, formatters, row);
  const { address, barcode, code, brand } = row.values;
  return (address ?? barcode ?? code ?? brand)?.toString();
}
