import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { findLocationOccupant } from '../../services/storageItems';

/**
 * Like `useFormSubmit`, but an occupied location interrupts the first save and sets `occupant`.
 * @param {{id: string, branchId: string, location?: string}} item `location` is the saved one.
 */
export function useStorageSubmit(form, item, onSubmit) {
  const [lastCheck, setLastCheck] = useState({ locationText: null, occupant: null });
  const locationText = useWatch({ control: form.control, name: 'location' });
  const occupant = lastCheck.locationText === locationText ? lastCheck.occupant : null;

  const submitForm = useFormSubmit(form, async (values) => {
    const { location } = values;
    const isAccepted = occupant !== null || location === item.location;
    const nextOccupant = isAccepted ? null : await findLocationOccupant({ ...item, location });
    if (nextOccupant) setLastCheck({ locationText, occupant: nextOccupant });
    else await onSubmit(values);
  });

  return { submitForm, occupant };
}
