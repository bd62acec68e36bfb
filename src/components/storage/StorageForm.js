import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMoney } from '../../hooks/useMoney';
import { getBranchToday } from '../../utils/dates';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Stepper } from '../ui/Stepper';
import { TextButton } from '../ui/TextButton';
import { CheckInDateRow } from './CheckInDateRow';
import { DescriptionField } from './DescriptionField';
import { LocationField } from './LocationField';
import { SaveAction } from './SaveAction';
import { storageItemSchema } from './storageSchemas';
import { useStorageSubmit } from './useStorageSubmit';

const MAX_ITEM_COUNT = 8;

/**
 * @param {object} props
 * @param {object} props.item The saved set, or the id, branchId, clientName and monthlyFee of a new one.
 * @param {object} props.values Unedited fields follow changes of these.
 * @param {(values: object) => Promise<object>} props.onSubmit Its result goes to `onSaved`.
 */
export function StorageForm({
  title,
  submitLabel,
  item,
  branch,
  values,
  locationHint,
  isLoading,
  notice,
  onChangeClient,
  onSubmit,
  onSaved,
}) {
  const { formatAmount } = useMoney();
  const form = useForm({
    resolver: zodResolver(storageItemSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const guard = useDiscardGuard(Object.values(dirtyFields).some(Boolean));
  const { submitForm, occupant } = useStorageSubmit(form, item, async (validValues) => {
    const savedItem = await onSubmit(validValues);
    guard.allowLeaving();
    onSaved(savedItem);
  });

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={branch.name} />}
      footer={
        <ScreenFooter>
          <SaveAction
            control={control}
            occupant={occupant}
            label={submitLabel}
            loading={isLoading}
            onPress={submitForm}
          />
        </ScreenFooter>
      }
    >
      <ConnectionBanner message="Connect to continue" />
      {notice}
      <ListCard>
        <ListRow
          title={item.clientName}
          leading={<InitialsAvatar name={item.clientName} />}
          trailing={onChangeClient ? <TextButton label="Change" onPress={onChangeClient} /> : null}
        />
      </ListCard>
      <DescriptionField control={control} />
      <LocationField control={control} hint={dirtyFields.location ? undefined : locationHint} />
      <ListCard>
        <CountRow control={control} />
        <CheckInDateRow control={control} today={getBranchToday(branch)} />
        <ListRow title="Fee per started month" value={formatAmount(item.monthlyFee)} />
      </ListCard>
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

function CountRow({ control }) {
  const { field } = useController({ control, name: 'count' });
  return (
    <ListRow
      title="Quantity"
      trailing={
        <Stepper
          label="quantity"
          min={1}
          max={MAX_ITEM_COUNT}
          value={field.value}
          onChange={field.onChange}
        />
      }
    />
  );
}
