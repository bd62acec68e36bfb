import { Row } from './Row';
import { Typography } from './Typography';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.amount Formatted for display.
 * @param {boolean} [props.emphasized] For the total.
 * @param {string} [props.color] Colour token of the amount.
 */
export function BreakdownRow({ label, amount, emphasized, color, ...rowProps }) {
  return (
    <Row accessible gap="md" align="baseline" {...rowProps}>
      <Typography
        flex
        variant={emphasized ? 'bodyStrong' : 'body'}
        color={emphasized ? 'text' : 'mutedText'}
      >
        {label}
      </Typography>
      <Typography variant={emphasized ? 'subheading' : 'bodyMedium'} color={color}>
        {amount}
      </Typography>
    </Row>
  );
}
