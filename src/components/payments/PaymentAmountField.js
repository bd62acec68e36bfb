import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useMoney } from '../../hooks/useMoney';
import { CONTROL_HEIGHT, TOUCH_TARGET } from '../../theme';
import { BareTextInput } from '../ui/BareTextInput';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

const MAX_HERO_LENGTH = 7;

/** The large, centred input of the `amount` field of `control`. */
export function PaymentAmountField({ control, hint }) {
  const { currencySymbol } = useMoney();
  const { field, fieldState } = useController({ control, name: 'amount' });
  const { ref, value, onChange, onBlur } = field;
  const variant = value.length > MAX_HERO_LENGTH ? 'display' : 'hero';

  return (
    <Column align="center">
      <Row gap="none" justify="center" style={styles.row}>
        <Typography variant={variant}>{currencySymbol}</Typography>
        <View style={styles.frame}>
          {/* An invisible copy sizes the frame, which keeps the symbol beside the digits. */}
          <Typography aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
            {value || '0'}
          </Typography>
          <BareTextInput
            ref={ref}
            selectTextOnFocus
            accessibilityLabel="Amount"
            variant={variant}
            keyboardType="decimal-pad"
            placeholder="0"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={styles.input}
          />
        </View>
      </Row>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  // The padding leaves room for the next digit, and the margin keeps the text centred.
  frame: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingRight: TOUCH_TARGET,
    marginRight: -TOUCH_TARGET,
  },
  sizer: { opacity: 0 },
  input: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', padding: 0 },
});
