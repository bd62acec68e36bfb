import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { createService, updateService } from '../../services/settingsWrites';
import { showToast } from '../../stores/toastStore';
import { FormAmountField } from '../forms/FormAmountField';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PriceBandFields } from './PriceBandFields';
import { createServiceSchema } from './serviceSchemas';

const BLANK_VALUES = {
  name: '',
  price: '',
  priceBands: [],
  pricingUnit: 'wheel',
  durationMin: '60',
};
const PRICING_UNITS = [
  { value: 'wheel', label: 'Per wheel' },
  { value: 'order', label: 'Per order' },
];

/** Edits `service`, or creates one without it. */
export function ServiceForm({ service, onSaved }) {
  const { currency, currencyDigits, formatAmountInput } = useMoney();
  const [newServiceId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(createServiceSchema(currencyDigits)),
    defaultValues: service
      ? {
          name: service.name,
          price: formatAmountInput(service.price),
          priceBands: service.priceBands.map((band) => ({
            ...band,
            price: formatAmountInput(band.price),
          })),
          pricingUnit: service.pricingUnit,
          durationMin: String(service.durationMin),
        }
      : BLANK_VALUES,
  });
  const { control } = form;
  const { field: pricingUnit } = useController({ control, name: 'pricingUnit' });
  const [firstBand] = useWatch({ control, name: 'priceBands' });
  const priceLabel = firstBand ? `Up to ${firstBand.minDiameter - 1}″` : 'Price';
  const isArchived = service?.active === false;

  async function saveService(values, successMessage) {
    if (service) await updateService(service.id, values);
    else await createService({ id: newServiceId, ...values });
    showToast(successMessage);
    onSaved();
  }

  const submitForm = useFormSubmit(form, (values) => saveService(values, 'Service saved'));
  const toggleArchived = useFormSubmit(form, (values) =>
    saveService(
      { ...values, active: isArchived },
      isArchived ? 'Service restored' : 'Service archived',
    ),
  );

  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoFocus={!service} />
      <SegmentedControl
        options={PRICING_UNITS}
        value={pricingUnit.value}
        onChange={pricingUnit.onChange}
      />
      <Row gap="md" align="flex-start">
        <FormAmountField
          flex
          control={control}
          name="price"
          label={priceLabel}
          currency={currency}
        />
        <FormTextField
          flex
          control={control}
          name="durationMin"
          label="Duration"
          suffix="min"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </Row>
      <PriceBandFields control={control} currency={currency} />
      <FormError control={control} />
      <ActionButton label="Save service" onPress={submitForm} />
      {service ? (
        <ActionButton
          variant="secondary"
          icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
          label={isArchived ? 'Restore' : 'Archive'}
          onPress={toggleArchived}
        />
      ) : null}
    </>
  );
}
