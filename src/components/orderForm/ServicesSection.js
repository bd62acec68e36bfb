import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { usePriceList } from '../../hooks/usePriceList';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { ListCard } from '../ui/ListCard';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { EmptyPriceListCard } from './EmptyPriceListCard';
import { createLine, findLineService } from './linePricing';
import { LineRow } from './LineRow';
import { PriceListSheet } from './PriceListSheet';

export function ServicesSection({ control }) {
  const { field, fieldState } = useController({
    control,
    name: 'lines',
    rules: { deps: ['discount', 'pointsUsed'] },
  });
  const [wheelCount, diameter] = useWatch({ control, name: ['wheelCount', 'diameter'] });
  const priceListQuery = usePriceList();
  const [isPriceListVisible, setIsPriceListVisible] = useState(false);

  const lines = field.value;
  const selectedIds = lines.map(({ serviceId }) => serviceId);
  const services = priceListQuery.data?.filter(({ active }) => active) ?? [];
  const hasServices = services.length > 0;

  function addLine(service) {
    field.onChange([...lines, createLine(service, { wheelCount, diameter })]);
  }

  function updateLine(serviceId, changes) {
    field.onChange(
      lines.map((line) => (line.serviceId === serviceId ? { ...line, ...changes } : line)),
    );
  }

  function removeLine(serviceId) {
    field.onChange(lines.filter((line) => line.serviceId !== serviceId));
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title="Services"
        actionLabel={hasServices ? 'Price list' : undefined}
        onAction={() => setIsPriceListVisible(true)}
      />
      {lines.length > 0 ? (
        <ListCard>
          {lines.map((line) => (
            <LineRow
              key={line.serviceId}
              line={line}
              service={findLineService(line, priceListQuery.data)}
              diameter={diameter}
              onChange={(changes) => updateLine(line.serviceId, changes)}
              onRemove={() => removeLine(line.serviceId)}
            />
          ))}
        </ListCard>
      ) : null}
      <QueryView query={priceListQuery} skeleton={<Skeleton height={44} shape="control" />}>
        {() =>
          hasServices ? (
            <ServiceChips
              services={services.filter(({ id }) => !selectedIds.includes(id))}
              onAdd={addLine}
            />
          ) : (
            <EmptyPriceListCard />
          )
        }
      </QueryView>
      <FieldMessage error={fieldState.error?.message} />
      <PriceListSheet
        visible={isPriceListVisible}
        onClose={() => setIsPriceListVisible(false)}
        services={services}
        diameter={diameter}
        selectedIds={selectedIds}
        onAdd={addLine}
        onRemove={removeLine}
      />
    </Column>
  );
}

function ServiceChips({ services, onAdd }) {
  return (
    <ChipRow>
      {services.map((service) => (
        <Chip
          key={service.id}
          icon="add"
          label={service.name}
          accessibilityLabel={`Add ${service.name}`}
          onPress={() => onAdd(service)}
        />
      ))}
    </ChipRow>
  );
}
