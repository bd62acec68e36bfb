import { useMoney } from '../../hooks/useMoney';
import { formatDuration } from '../../utils/dates';
import { isPricedPerOrder } from '../../utils/orderRules';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { formatStartingPrice } from './servicePriceText';

function formatSubtitle(service) {
  const unitText = isPricedPerOrder(service) ? 'per order' : 'per wheel';
  return `${formatDuration(service.durationMin)} · ${unitText}`;
}

export function ServiceGroup({ title, services, onSelect }) {
  const { formatAmount } = useMoney();
  if (services.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={title} />
      <ListCard>
        {services.map((service) => (
          <ListRow
            key={service.id}
            title={service.name}
            subtitle={formatSubtitle(service)}
            value={formatStartingPrice(service, formatAmount)}
            color={service.active ? 'text' : 'mutedText'}
            onPress={() => onSelect(service)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
