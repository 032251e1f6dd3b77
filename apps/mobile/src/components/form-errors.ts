import { listFieldProblems } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import type { Schema } from 'yup';

/** The text for each invalid field, by its path, from the schema that the server uses too. */
export function listFormErrors(t: TFunction, schema: Schema, record: unknown): Map<string, string> {
  return new Map(
    listFieldProblems(schema, record).map(({ field, rule, params }) => [
      field,
      t([`validation.${rule}` as 'validation.invalid', 'validation.invalid'], { replace: params }),
    ]),
  );
}
