import { useState } from 'react';

import { BookButton } from '../../../../components/clientApp/BookButton';
import { openClientOrder } from '../../../../components/clientApp/clientAppNavigation';
import { ClientTabScreen } from '../../../../components/clientApp/ClientTabScreen';
import { OrderRow } from '../../../../components/orders/OrderRow';
import { formatOrderNumber } from '../../../../components/orders/orderText';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { PagedList } from '../../../../components/ui/PagedList';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { useOrders } from '../../../../hooks/useOrders';

const VIEW_OPTIONS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Past' },
];
const NO_ACTIVE_ORDERS = {
  title: 'No active orders',
  message: 'Wheels that you leave with us appear here.',
};
const NO_PAST_ORDERS = {
  title: 'No past orders',
  message: 'Finished work stays here, with its photos.',
};

export default function OwnOrdersScreen() {
  return (
    <AccessGuard section="orders">
      <OwnOrders />
    </AccessGuard>
  );
}

function renderOrder({ item }) {
  return (
    <OrderRow
      order={item}
      title={`Order ${formatOrderNumber(item)}`}
      onPress={() => openClientOrder(item.id)}
    />
  );
}

function OwnOrders() {
  const [isActive, setIsActive] = useState(true);
  const query = useOrders({ active: isActive });

  return (
    <ClientTabScreen title="My orders" scroll={false}>
      <SegmentedControl options={VIEW_OPTIONS} value={isActive} onChange={setIsActive} />
      <PagedList
        key={String(isActive)}
        query={query}
        items={query.items}
        renderItem={renderOrder}
        empty={
          <EmptyView {...(isActive ? NO_ACTIVE_ORDERS : NO_PAST_ORDERS)}>
            <BookButton label="Book a visit" />
          </EmptyView>
        }
      />
    </ClientTabScreen>
  );
}
