import { booleanSchema } from './fields';
import { questionProductSchema } from './template';

export const productSchema = questionProductSchema.shape({ archived: booleanSchema });
