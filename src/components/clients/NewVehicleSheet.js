import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createVehicle } from '../../services/clients/clientWrites';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { Sheet } from '../ui/Sheet';
import { vehicleSchema } from './clientSchemas';

/** `onSaved` receives the vehicle that was added to `client`. */
export function NewVehicleSheet({ visible, onClose, client, onSaved }) {
  async function saveVehicle(values) {
    const vehicle = await createVehicle(client, values);
    onClose();
    onSaved(vehicle);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="New vehicle" subtitle={client.name}>
      <VehicleForm onSubmit={saveVehicle} />
    </Sheet>
  );
}

function VehicleForm({ onSubmit }) {
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: { make: '', plate: '' },
  });
  const submitForm = useFormSubmit(form, onSubmit);

  return (
    <>
      <FormTextField
        control={form.control}
        name="make"
        label="Make and model"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="plate"
        label="Plate"
        hint="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <ActionButton label="Save vehicle" onPress={submitForm} />
    </>
  );
}
