import { formatMonth } from '../../utils/dates';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { addMonths } from './salaryMonths';

/** Months are "YYYY-MM". It reaches one past `currentMonth`, which holds carried-over orders. */
export function MonthStepper({ month, currentMonth, onChange }) {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Typography flex variant="bodyStrong" align="center" aria-live="polite">
        {formatMonth(month)}
      </Typography>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={month > currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
