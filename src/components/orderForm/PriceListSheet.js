import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { useMoney } from '../../hooks/useMoney';
import { matchesSearch } from '../../utils/search';
import { formatListPrice } from '../priceList/servicePriceText';
import { ActionButton } from '../ui/ActionButton';
import { CheckRow } from '../ui/CheckRow';
import { DebouncedSearchField } from '../ui/DebouncedSearchField';
import { Divider } from '../ui/Divider';
import { EmptyView } from '../ui/EmptyView';
import { Sheet } from '../ui/Sheet';

export function PriceListSheet({ visible, onClose, ...listProps }) {
  return (
    <Sheet fullHeight scroll={false} visible={visible} onClose={onClose} title="Price list">
      <ServiceChecklist {...listProps} />
      <ActionButton label="Done" onPress={onClose} />
    </Sheet>
  );
}

function ServiceChecklist({ services, diameter, selectedIds, onAdd, onRemove }) {
  const { formatAmount } = useMoney();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <DebouncedSearchField
        placeholder="Search services"
        search={searchText}
        onSearch={setSearchText}
      />
      <BottomSheetFlatList
        data={services.filter(({ name }) => matchesSearch(searchText, [name]))}
        keyExtractor={(service) => service.id}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyView
            icon="search-outline"
            title="No service found"
            actionLabel="Show all services"
            onAction={() => setSearchText('')}
          />
        }
        renderItem={({ item }) => (
          <CheckRow
            title={item.name}
            subtitle={formatListPrice(item, diameter, formatAmount)}
            checked={selectedIds.includes(item.id)}
            onChange={(isChecked) => (isChecked ? onAdd(item) : onRemove(item.id))}
          />
        )}
      />
    </>
  );
}
