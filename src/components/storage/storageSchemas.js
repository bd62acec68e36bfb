import { z } from 'zod';

import { createTextSchema, MAX_NAME_LENGTH } from '../../utils/fieldSchemas';

const MAX_LOCATION_LENGTH = 16;

export const locationSchema = z.object({
  location: createTextSchema(MAX_LOCATION_LENGTH).min(1, 'Enter a location code').toUpperCase(),
});

export const storageItemSchema = locationSchema.extend({
  description: createTextSchema(MAX_NAME_LENGTH).min(1, 'Describe the set'),
  count: z.number(),
  checkedIn: z.string(),
});
