import { z } from 'zod';

import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../utils/fieldSchemas';

export const teamChatSchema = z.object({
  name: createOptionalTextSchema(MAX_NAME_LENGTH),
  memberIds: z.array(z.string()).min(1, 'Choose at least one colleague'),
});
