import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { spacing } from '../../theme';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { MAX_QUANTITY } from './orderSchema';

export function LineRow({ line, onChange, onRemove }) {
  const { formatAmount } = useMoney();
  const [isEditing, setIsEditing] = useState(false);

  function changeQuantity(qty) {
    if (qty === 0) onRemove();
    else onChange({ qty, followsWheelCount: false });
  }

  function changePrice({ price }) {
    setIsEditing(false);
    onChange({ price });
  }

  return (
    <Row>
      <Touchable
        accessibilityHint="Changes the price or removes the service"
        style={styles.summary}
        onPress={() => setIsEditing(true)}
      >
        <Typography variant="bodyStrong" numberOfLines={2}>
          {line.name}
        </Typography>
        <Typography variant="caption" color="mutedText">
          {formatAmount(line.price)} each
        </Typography>
      </Touchable>
      <Stepper label={line.name} max={MAX_QUANTITY} value={line.qty} onChange={changeQuantity} />
      <Sheet visible={isEditing} onClose={() => setIsEditing(false)} title={line.name}>
        <LinePriceForm price={line.price} onSubmit={changePrice} />
        <ActionButton
          variant="secondary"
          icon="trash-outline"
          label="Remove from order"
          onPress={onRemove}
        />
      </Sheet>
    </Row>
  );
}

function LinePriceForm({ price, onSubmit }) {
  const { currency, currencyDigits, formatAmountInput } = useMoney();
  const form = useForm({
    resolver: zodResolver(z.object({ price: createAmountSchema(currencyDigits) })),
    defaultValues: { price: formatAmountInput(price) },
  });
  const submitForm = useFormSubmit(form, onSubmit);

  return (
    <>
      <FormAmountField
        control={form.control}
        name="price"
        label="Price each"
        hint="For this order only"
        currency={currency}
        onSubmitEditing={submitForm}
      />
      <ActionButton label="Apply" onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
});
