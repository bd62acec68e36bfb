import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

const BUTTON_SIZE = 36;

/**
 * `label` names the quantity for screen readers: "Increase <label>", "Decrease <label>".
 * @param {{label: string, value: number, onChange: (value: number) => void, min?: number, max?: number}} props
 */
export function Stepper({ label, value, onChange, min = 0, max = Infinity }) {
  return (
    <Row gap="none">
      <IconButton
        icon="remove"
        size={BUTTON_SIZE}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Typography
        variant="subheading"
        align="center"
        aria-live="polite"
        accessibilityLabel={`${label}: ${value}`}
        style={styles.value}
      >
        {value}
      </Typography>
      <IconButton
        icon="add"
        size={BUTTON_SIZE}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 26 },
});
