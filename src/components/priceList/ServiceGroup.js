import { useMoney } from '../../hooks/useMoney';
import { formatDuration } from '../../utils/dates';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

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
            subtitle={formatDuration(service.durationMin)}
            value={formatAmount(service.price)}
            color={service.active ? 'text' : 'mutedText'}
            onPress={() => onSelect(service)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
