import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { FormAmountField } from '../forms/FormAmountField';
import { MAX_DIAMETER, MIN_DIAMETER } from '../orderForm/orderSchema';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { TextButton } from '../ui/TextButton';

const FIRST_BAND_DIAMETER = 18;
const BAND_WIDTH_INCHES = 3;

/** Each diameter is limited by its neighbours, so the bands are always in ascending order. */
export function PriceBandFields({ control, currency }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'priceBands' });
  const diameters = useWatch({ control, name: 'priceBands' }).map((band) => band.minDiameter);
  const lastDiameter = diameters.at(-1);

  function addBand() {
    const nextDiameter = lastDiameter ? lastDiameter + BAND_WIDTH_INCHES : FIRST_BAND_DIAMETER;
    append(
      { minDiameter: Math.min(nextDiameter, MAX_DIAMETER), price: '' },
      { focusName: `priceBands.${fields.length}.price` },
    );
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <PriceBandRow
          key={id}
          control={control}
          name={`priceBands.${index}`}
          currency={currency}
          min={(diameters[index - 1] ?? MIN_DIAMETER) + 1}
          max={index + 1 < diameters.length ? diameters[index + 1] - 1 : MAX_DIAMETER}
          onRemove={() => remove(index)}
        />
      ))}
      {lastDiameter === MAX_DIAMETER ? null : (
        <TextButton icon="add" label="Add a price for larger wheels" onPress={addBand} />
      )}
    </>
  );
}

function PriceBandRow({ control, name, currency, min, max, onRemove }) {
  const { field } = useController({ control, name: `${name}.minDiameter` });
  const sizeText = `${field.value}″`;

  return (
    <Row gap="md" align="flex-start">
      <FormAmountField
        flex
        control={control}
        name={`${name}.price`}
        label={`From ${sizeText}`}
        currency={currency}
      />
      <Row gap="none" justify="space-between" style={styles.controls}>
        <Stepper
          label={`size ${sizeText}`}
          min={min}
          max={max}
          value={field.value}
          onChange={field.onChange}
        />
        <IconButton
          icon="close"
          size={28}
          label={`Remove the price for ${sizeText}`}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the controls with the input, which is below its label.
  controls: { minWidth: '48%', marginTop: spacing.xl + spacing.xs },
});
