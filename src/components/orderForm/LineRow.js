import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { spacing } from '../../theme';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { getListPrice } from '../../utils/orderRules';
import { FormAmountField } from '../forms/FormAmountField';
import { formatListPrice } from '../priceList/servicePriceText';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { getSuggestedPrice } from './linePricing';
import { MAX_QUANTITY } from './orderSchema';

/** `service` is undefined until the price list has loaded. */
export function LineRow({ line, service, diameter, onChange, onRemove }) {
  const { formatAmount } = useMoney();
  const [isEditing, setIsEditing] = useState(false);
  const hasListPrice = service && getListPrice(service, diameter) === line.price;
  const suggestedPrice = getSuggestedPrice(line, service, diameter);

  function changeQuantity(qty) {
    if (qty === 0) onRemove();
    else onChange({ qty, followsWheelCount: false });
  }

  function changePrice({ price }) {
    setIsEditing(false);
    if (price !== line.price) onChange({ price, fixedPriceDiameter: diameter });
  }

  return (
    <Column>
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
            {hasListPrice
              ? formatListPrice(service, diameter, formatAmount)
              : `${formatAmount(line.price)} each`}
          </Typography>
        </Touchable>
        <Stepper label={line.name} max={MAX_QUANTITY} value={line.qty} onChange={changeQuantity} />
      </Row>
      {suggestedPrice === null ? null : (
        <TextButton
          icon="pricetag-outline"
          label={`Use ${formatAmount(suggestedPrice)} for ${diameter}″`}
          style={styles.suggestion}
          onPress={() => changePrice({ price: suggestedPrice })}
        />
      )}
      <Sheet visible={isEditing} onClose={() => setIsEditing(false)} title={line.name}>
        <LinePriceForm price={line.price} onSubmit={changePrice} />
        <ActionButton
          variant="secondary"
          icon="trash-outline"
          label="Remove from order"
          onPress={onRemove}
        />
      </Sheet>
    </Column>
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
  suggestion: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
