import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { updateStorageItem } from '../../services/storageItems';
import { showToast } from '../../stores/toastStore';
import { Sheet } from '../ui/Sheet';
import { LocationField } from './LocationField';
import { SaveAction } from './SaveAction';
import { locationSchema } from './storageSchemas';
import { useStorageSubmit } from './useStorageSubmit';

export function LocationSheet({ item, visible, onClose }) {
  return (
    <Sheet visible={visible} title="Change location" subtitle={item.branchName} onClose={onClose}>
      <LocationForm item={item} onSaved={onClose} />
    </Sheet>
  );
}

function LocationForm({ item, onSaved }) {
  const form = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: { location: item.location },
  });
  const { submitForm, occupant } = useStorageSubmit(form, item, async (values) => {
    await updateStorageItem(item, values);
    showToast(`Moved to ${values.location}`);
    onSaved();
  });

  return (
    <>
      <LocationField control={form.control} onSubmitEditing={submitForm} />
      <SaveAction control={form.control} occupant={occupant} label="Move" onPress={submitForm} />
    </>
  );
}
