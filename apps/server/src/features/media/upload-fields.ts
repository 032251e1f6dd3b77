import { MEDIA_KINDS, QUESTION_ID_FORMAT, type MediaFields } from '@field-visit/domain';
import {
  buildEnumField,
  buildFormatField,
  buildNumberField,
  buildObjectField,
  compileParser,
  timestampField,
  uuidField,
} from '../../http/protocol-fields';

// A recorder stops a few frames after its 60 s limit.
const MAX_REPORTED_DURATION_S = 65;

const parseFields = compileParser(
  buildObjectField({
    id: uuidField,
    kind: buildEnumField(MEDIA_KINDS),
    capturedAt: timestampField,
    responseId: uuidField.optional(),
    questionId: buildFormatField(QUESTION_ID_FORMAT).optional(),
    durationS: buildNumberField(0, MAX_REPORTED_DURATION_S).optional(),
  }),
);

/** Returns the declared fields only. A multipart form sends `durationS` as text. */
export function parseUploadFields(fields: Map<string, unknown>): MediaFields {
  const duration = fields.get('durationS');
  return parseFields({
    ...Object.fromEntries(fields),
    durationS: typeof duration === 'string' ? Number(duration) : duration,
  });
}
