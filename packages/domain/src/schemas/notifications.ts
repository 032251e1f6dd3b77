import { MAX_NAME_LENGTH, MAX_SOCKET_MESSAGE_BYTES } from '../limits';
import {
  buildObjectSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  timestampSchema,
  uuidSchema,
} from './fields';

/** Without `readAt`, the server uses its own clock. */
export const notificationReadSchema = buildObjectSchema({
  id: uuidSchema.required(),
  readAt: timestampSchema.nullable(),
});

export const socketCredentialsSchema = buildObjectSchema({
  accessToken: buildRequiredTextSchema(MAX_SOCKET_MESSAGE_BYTES),
  deviceId: buildTextSchema(MAX_NAME_LENGTH).nullable(),
});
