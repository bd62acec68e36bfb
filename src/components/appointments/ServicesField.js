import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { usePriceList } from '../../hooks/usePriceList';
import { EmptyPriceListCard } from '../orderForm/EmptyPriceListCard';
import { PriceListSheet } from '../orderForm/PriceListSheet';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

const SUGGESTION_COUNT = 8;

/** Changing the services resets `durationMin` to the sum of their durations. */
export function ServicesField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'serviceIds' });
  const priceListQuery = usePriceList();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSelected = ({ id }) => field.value.includes(id);
  const services = priceListQuery.data?.filter((item) => item.active || isSelected(item)) ?? [];
  const suggestions = services.filter(
    (item, index) => index < SUGGESTION_COUNT || isSelected(item),
  );

  function toggleService(serviceId) {
    const selection = services.filter((item) => isSelected(item) !== (item.id === serviceId));
    const durationMin = selection.reduce((sum, service) => sum + service.durationMin, 0);
    form.setValue('durationMin', durationMin, { shouldDirty: true });
    field.onChange(selection.map(({ id }) => id));
  }

  function renderSuggestions() {
    if (services.length === 0) return <EmptyPriceListCard />;
    return (
      <Row wrap style={styles.chips}>
        {suggestions.map((service) => (
          <Chip
            key={service.id}
            icon={isSelected(service) ? 'checkmark' : 'add'}
            label={service.name}
            selected={isSelected(service)}
            onPress={() => toggleService(service.id)}
          />
        ))}
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title="Services"
        actionLabel={services.length > SUGGESTION_COUNT ? 'Price list' : null}
        onAction={() => setIsSheetVisible(true)}
      />
      <QueryView query={priceListQuery} skeleton={<Skeleton height={88} shape="card" />}>
        {renderSuggestions}
      </QueryView>
      <FieldMessage error={fieldState.error?.message} />
      <PriceListSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        services={services}
        selectedIds={field.value}
        onAdd={({ id }) => toggleService(id)}
        onRemove={toggleService}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
