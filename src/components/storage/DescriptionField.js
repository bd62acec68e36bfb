import { useController } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export const DEFAULT_DESCRIPTION = 'Tires on rims';
const COMMON_DESCRIPTIONS = [
  DEFAULT_DESCRIPTION,
  'Summer tires',
  'Winter tires',
  'Summer tires on rims',
  'Winter tires on rims',
  'Rims',
];

export function DescriptionField({ control }) {
  const { field } = useController({ control, name: 'description' });
  return (
    <>
      <FormTextField control={control} name="description" label="Items" />
      <ChipRow>
        {COMMON_DESCRIPTIONS.map((description) => (
          <Chip
            key={description}
            label={description}
            selected={field.value === description}
            onPress={() => field.onChange(description)}
          />
        ))}
      </ChipRow>
    </>
  );
}
