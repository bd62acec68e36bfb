import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { findPlateMatch, isSamePlate } from '../../services/clients/clientLookup';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { vehicleSchema } from './clientSchemas';
import { PlateMatchNotice } from './PlateMatchNotice';

/** A known plate interrupts the first save. Only another client's plate can then be saved. */
export function VehicleForm({ client, defaultValues, onSubmit, getMatchAction }) {
  const [lastMatch, setLastMatch] = useState(null);
  const form = useForm({ resolver: zodResolver(vehicleSchema), defaultValues });
  const { control } = form;
  const plate = useWatch({ control, name: 'plate' });
  const match = lastMatch && isSamePlate(lastMatch.vehicle.plate, plate) ? lastMatch : null;
  const hasOtherOwner = match !== null && match.owner.id !== client.id;

  const submitForm = useFormSubmit(form, async (values) => {
    const isPlateAccepted = hasOtherOwner || isSamePlate(values.plate, defaultValues.plate);
    const nextMatch = isPlateAccepted ? null : await findPlateMatch(values.plate, client.id);
    if (nextMatch) setLastMatch(nextMatch);
    else await onSubmit(values);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="make"
        label="Make and model"
        autoFocus={!defaultValues.make}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="plate"
        label="Plate"
        hint="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      {match ? (
        <PlateMatchNotice match={match} client={client} action={getMatchAction(match)} />
      ) : null}
      <ActionButton
        label={hasOtherOwner ? 'Save for the new owner' : 'Save vehicle'}
        disabled={match !== null && !hasOtherOwner}
        onPress={submitForm}
      />
    </>
  );
}
