import { APP_IMPORT_KINDS, IMPORT_FIELDS } from '../imports';
import { MAX_IMPORT_COLUMN_COUNT, MAX_NAME_LENGTH } from '../limits';
import { buildEnumSchema, buildIntegerSchema, buildObjectSchema, buildTextSchema } from './fields';

export const importParamsSchema = buildObjectSchema({
  kind: buildEnumSchema(APP_IMPORT_KINDS).required(),
});

const columnIndexSchema = buildIntegerSchema(0, MAX_IMPORT_COLUMN_COUNT - 1).nullable();

export const importOptionsSchema = buildObjectSchema({
  sheetName: buildTextSchema(MAX_NAME_LENGTH),
  mapping: buildObjectSchema(
    Object.fromEntries(
      Object.values(IMPORT_FIELDS)
        .flat()
        .map((field) => [field, columnIndexSchema]),
    ),
  ).optional(),
});
