import {
  MAX_NAME_LENGTH,
  MAX_SYNC_ENTRY_COUNT,
  SYNC_OPERATIONS,
  type SyncRequest,
} from '@field-visit/domain';
import * as z from 'zod';
import {
  buildArrayField,
  buildEnumField,
  buildIntegerField,
  buildObjectField,
  buildTextField,
  compileParser,
  timestampField,
} from '../../http/protocol-fields';

const nameField = buildTextField(MAX_NAME_LENGTH).min(1, 'must not be empty');

const entrySchema = buildObjectField({
  id: nameField,
  table: nameField,
  op: buildEnumField(SYNC_OPERATIONS),
  record: z.custom((record) => record !== undefined && record !== null),
  sequenceNumber: buildIntegerField(0, Number.MAX_SAFE_INTEGER).nullish(),
  baseUpdatedAt: timestampField.nullish(),
});

const requestSchema = buildObjectField({
  sentAt: timestampField,
  deviceId: buildTextField(MAX_NAME_LENGTH).nullish(),
  entries: buildArrayField(entrySchema, MAX_SYNC_ENTRY_COUNT),
});

/** Validates the envelope only. Each record is validated by its table, so that it fails alone. */
export const parseSyncRequest = compileParser<SyncRequest>(requestSchema);
