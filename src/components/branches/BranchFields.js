import { useController } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { MAX_WORKSTATIONS } from './branchSchema';
import { OpenHoursField } from './OpenHoursField';
import { TimeZoneField } from './TimeZoneField';

/** Edits the `branch` value of a form, which `branchSchema` validates. `children` follow the name. */
export function BranchFields({ control, children }) {
  const { field: workstations } = useController({ control, name: 'branch.workstations' });

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="branch.name"
        label="Branch name"
        placeholder="Street or district"
        autoCapitalize="words"
      />
      {children}
      <TimeZoneField control={control} name="branch.timeZone" />
      <ListCard>
        <ListRow
          title="Workstations"
          subtitle="Jobs you can do at once"
          trailing={
            <Stepper
              label="workstations"
              min={1}
              max={MAX_WORKSTATIONS}
              value={workstations.value}
              onChange={workstations.onChange}
            />
          }
        />
      </ListCard>
      <OpenHoursField control={control} name="branch.openHours" />
    </Column>
  );
}
