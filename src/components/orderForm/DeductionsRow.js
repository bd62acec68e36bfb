import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useMoney } from '../../hooks/useMoney';
import { calculateSubtotal, convertPointsToAmount } from '../../utils/orderRules';
import { Sheet } from '../ui/Sheet';
import { DeductionsForm } from './DeductionsForm';
import { FieldRow } from './FieldRow';

export function DeductionsRow({ control, pricingRules }) {
  const { currencyDigits, formatAmount } = useMoney();
  const discount = useController({ control, name: 'discount' });
  const points = useController({ control, name: 'pointsUsed' });
  const subtotal = calculateSubtotal(useWatch({ control, name: 'lines' }));
  const [isEditing, setIsEditing] = useState(false);
  const deductedAmount =
    discount.field.value + convertPointsToAmount(points.field.value, currencyDigits);

  function applyDeductions(values) {
    setIsEditing(false);
    discount.field.onChange(values.discount);
    points.field.onChange(values.pointsUsed);
  }

  return (
    <>
      <FieldRow
        title="Discount and points"
        value={deductedAmount > 0 ? `−${formatAmount(deductedAmount)}` : 'None'}
        error={discount.fieldState.error ?? points.fieldState.error}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title="Discount and points"
        subtitle={`Services come to ${formatAmount(subtotal)}`}
      >
        <DeductionsForm
          subtotal={subtotal}
          discount={discount.field.value}
          pointsUsed={points.field.value}
          pricingRules={pricingRules}
          onSubmit={applyDeductions}
        />
      </Sheet>
    </>
  );
}
