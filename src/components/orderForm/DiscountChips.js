import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

const DISCOUNT_PERCENTAGES = [5, 10, 15, 20];

/** Passes a percentage of `subtotal` to `onSelect` as an amount in minor units. */
export function DiscountChips({ subtotal, discount, onSelect }) {
  if (subtotal === 0) return null;

  return (
    <Row wrap>
      {DISCOUNT_PERCENTAGES.map((percentage) => {
        const amount = Math.round((subtotal * percentage) / 100);
        return (
          <Chip
            key={percentage}
            label={`${percentage}%`}
            accessibilityLabel={`${percentage}% off`}
            selected={amount === discount}
            onPress={() => onSelect(amount)}
          />
        );
      })}
    </Row>
  );
}
