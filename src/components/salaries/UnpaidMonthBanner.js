import { useSalaryPeriods } from '../../hooks/useSalaries';
import { formatMonth } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { Banner } from '../ui/Banner';

export function UnpaidMonthBanner({ month, branchId, onOpen }) {
  const { data: periods = [] } = useSalaryPeriods({ month, branchId });
  const unpaidCount = periods.filter(({ status, total }) => status === 'draft' && total > 0).length;
  if (unpaidCount === 0) return null;

  return (
    <Banner
      icon="time-outline"
      title={`${formatCount(unpaidCount, 'employee')} not yet paid for ${formatMonth(month)}`}
      actionLabel="Review"
      onAction={() => onOpen(month)}
    />
  );
}
