import { useMoney } from '../../hooks/useMoney';
import { useSalaryOrders } from '../../hooks/useSalaries';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { MoneyCard } from '../ui/MoneyCard';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';
import { AdjustmentRow } from './AdjustmentRow';
import { SalaryBreakdown } from './SalaryBreakdown';
import { SalaryOrderRow } from './SalaryOrderRow';

function renderOrder({ item }) {
  return <SalaryOrderRow order={item} />;
}

/** The adjustments and orders behind a period's total. */
export function SalaryDetails({ period, isEditable, onRefresh }) {
  const query = useSalaryOrders(period.id);
  const isComplete = query.isSuccess && query.fetchStatus === 'idle' && !query.hasNextPage;
  const hiddenOrderCount = isComplete ? period.orderCount - query.items.length : 0;
  const refetch = () => Promise.all([query.refetch(), onRefresh()]);

  return (
    <PagedList
      query={{ ...query, refetch }}
      items={query.items}
      renderItem={renderOrder}
      header={
        <Summary period={period} isEditable={isEditable} hiddenOrderCount={hiddenOrderCount} />
      }
      empty={
        period.orderCount === 0 ? (
          <Typography color="mutedText">No issued orders count towards this month.</Typography>
        ) : null
      }
    />
  );
}

function Summary({ period, isEditable, hiddenOrderCount }) {
  const { formatAmount } = useMoney();
  return (
    <>
      <MoneyCard
        label="Total"
        amount={formatAmount(period.total)}
        caption={period.paidAt ? `Paid on ${formatDate(period.paidAt)} · Locked` : 'Draft'}
      />
      <Card>
        <SalaryBreakdown period={period} />
      </Card>
      {period.adjustments.length > 0 ? (
        <>
          <SectionHeader title="Adjustments" />
          <ListCard>
            {period.adjustments.map((adjustment) => (
              <AdjustmentRow
                key={adjustment.id}
                period={period}
                adjustment={adjustment}
                isEditable={isEditable}
              />
            ))}
          </ListCard>
        </>
      ) : null}
      <SectionHeader
        title="Orders"
        right={<Typography variant="bodyStrong">{formatAmount(period.orderTotal)}</Typography>}
      />
      {hiddenOrderCount > 0 ? (
        <Banner
          tone="neutral"
          title={`Includes ${formatCount(hiddenOrderCount, 'order')} from other branches`}
        />
      ) : null}
    </>
  );
}
