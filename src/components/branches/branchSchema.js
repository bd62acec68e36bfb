import { z } from 'zod';

import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { nameSchema } from '../../utils/fieldSchemas';
import { getDeviceTimeZone } from '../../utils/locale';

export const MAX_WORKSTATIONS = 30;
export const DEFAULT_HOURS = ['09:00', '18:00'];

const dayHoursSchema = z
  .tuple([z.string(), z.string()])
  .refine(([openingTime, closingTime]) => openingTime < closingTime, ERROR_MESSAGES.hours_reversed);

/** A closed day is null in the form, and absent in the API. */
function omitClosedDays(openHours) {
  return Object.fromEntries(Object.entries(openHours).filter(([, hours]) => hours !== null));
}

export const branchSchema = z.object({
  name: nameSchema,
  timeZone: z.string(),
  workstations: z.number(),
  openHours: z.record(z.string(), dayHoursSchema.nullable()).transform(omitClosedDays),
});

export function getDefaultBranchValues() {
  return {
    name: '',
    timeZone: getDeviceTimeZone() ?? 'UTC',
    workstations: 2,
    openHours: {
      mon: DEFAULT_HOURS,
      tue: DEFAULT_HOURS,
      wed: DEFAULT_HOURS,
      thu: DEFAULT_HOURS,
      fri: DEFAULT_HOURS,
      sat: null,
      sun: null,
    },
  };
}
