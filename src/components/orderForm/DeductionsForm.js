import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { calculatePointsLimit } from '../../utils/orderRules';
import { formatCount } from '../../utils/plural';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { TextButton } from '../ui/TextButton';
import { DiscountChips } from './DiscountChips';
import { createDeductionsSchema } from './orderSchema';

function describePoints({ availablePoints, isOnline }, pointsLimit) {
  if (!isOnline) return 'Points need a connection';
  if (availablePoints <= 0) return 'This client has no points to spend';
  return `${formatCount(availablePoints, 'point')} available, up to ${pointsLimit} on this order`;
}

export function DeductionsForm({ subtotal, discount, pointsUsed, pricingRules, onSubmit }) {
  const { currency, formatAmountInput, parseAmount } = useMoney();
  const form = useForm({
    resolver: zodResolver(createDeductionsSchema(pricingRules, subtotal)),
    defaultValues: {
      discount: discount ? formatAmountInput(discount) : '',
      pointsUsed: pointsUsed ? String(pointsUsed) : '',
    },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, onSubmit);

  const { savedPoints, isOnline } = pricingRules;
  const typedDiscount = parseAmount(useWatch({ control, name: 'discount' })) ?? 0;
  const pointsLimit = calculatePointsLimit({ ...pricingRules, subtotal, discount: typedDiscount });

  function fillDiscount(amount) {
    form.setValue('discount', formatAmountInput(amount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function fillPointsLimit() {
    form.setValue('pointsUsed', String(pointsLimit), { shouldValidate: true });
  }

  return (
    <>
      <FormAmountField
        control={control}
        name="discount"
        label="Discount"
        currency={currency}
        onSubmitEditing={submitForm}
      />
      <DiscountChips subtotal={subtotal} discount={typedDiscount} onSelect={fillDiscount} />
      <FormTextField
        control={control}
        name="pointsUsed"
        label="Loyalty points"
        placeholder="0"
        keyboardType="number-pad"
        // Points entered before the connection dropped must remain removable.
        editable={isOnline || pointsUsed !== savedPoints}
        hint={describePoints(pricingRules, pointsLimit)}
        suffix={
          isOnline && pointsLimit > 0 ? (
            <TextButton label={`Use ${pointsLimit}`} onPress={fillPointsLimit} />
          ) : null
        }
      />
      <ActionButton label="Apply" onPress={submitForm} />
    </>
  );
}
