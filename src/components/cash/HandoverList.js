import { useHandovers } from '../../hooks/useCash';
import { useMoney } from '../../hooks/useMoney';
import { refetchCash } from '../../services/cashCache';
import { formatDateTime } from '../../utils/dates';
import { Column } from '../ui/Column';
import { EmptyView } from '../ui/EmptyView';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Typography } from '../ui/Typography';
import { openHandover } from './cashNavigation';
import { describeDifference, describeHandover } from './cashText';
import { HandoverStatusPill } from './HandoverStatusPill';

function renderHandover({ item }) {
  return <HandoverRow handover={item} />;
}

/** @param {{filters: {employeeId?: string, branchId?: string}, header?: import('react').ReactNode}} props */
export function HandoverList({ filters, header }) {
  const query = useHandovers(filters);
  return (
    <PagedList
      query={{ ...query, refetch: refetchCash }}
      items={query.items}
      renderItem={renderHandover}
      header={header}
      empty={
        <EmptyView
          icon="swap-horizontal-outline"
          title="No handovers yet"
          message="Each handover is kept here, with who counted it."
        />
      }
    />
  );
}

function HandoverRow({ handover }) {
  const { formatAmount } = useMoney();
  const difference = describeDifference(handover, formatAmount);
  return (
    <ListCard>
      <ListRow
        title={describeHandover(handover, formatAmount)}
        subtitle={formatDateTime(handover.at)}
        trailing={
          <Column gap="xxs" align="flex-end">
            <HandoverStatusPill status={handover.status} />
            {difference ? (
              <Typography variant="captionStrong" color="danger">
                {difference}
              </Typography>
            ) : null}
          </Column>
        }
        onPress={() => openHandover(handover)}
      />
    </ListCard>
  );
}
