import { useState } from 'react';

import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { DamageSection } from '../damage/DamageSection';
import { formatOrderNumber } from '../orders/orderText';
import { PendingPill } from '../orders/PendingPill';
import { PhotosSection } from '../photos/PhotosSection';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ClientSection } from './ClientSection';
import { HistorySection } from './HistorySection';
import { NoteSection } from './NoteSection';
import { OrderActionTiles } from './OrderActionTiles';
import { OrderBranchSwitcher } from './OrderBranchSwitcher';
import { OrderFooter } from './OrderFooter';
import { OrderNotices } from './OrderNotices';
import { PaymentsSection } from './PaymentsSection';
import { ServicesSection } from './ServicesSection';
import { ActiveSheet } from './sheets/ActiveSheet';
import { SummarySection } from './SummarySection';

export function OrderCard({ order, onRefresh }) {
  const [sheetName, setSheetName] = useState(null);

  return (
    <>
      <Screen
        header={<OrderHeader order={order} onOpenSheet={setSheetName} />}
        footer={<OrderFooter order={order} onOpenSheet={setSheetName} />}
        // The server has nothing to return for an unsent order.
        onRefresh={order.number === null ? undefined : onRefresh}
      >
        <OrderNotices order={order} onOpenSheet={setSheetName} />
        <SummarySection order={order} onOpenSheet={setSheetName} />
        <OrderActionTiles order={order} onOpenSheet={setSheetName} />
        <PhotosSection order={order} />
        <DamageSection order={order} />
        <ServicesSection order={order} />
        <PaymentsSection order={order} />
        <NoteSection order={order} />
        <ClientSection order={order} />
        <HistorySection order={order} />
      </Screen>
      {sheetName ? (
        <ActiveSheet key={sheetName} name={sheetName} setName={setSheetName} order={order} />
      ) : null}
    </>
  );
}

function OrderHeader({ order, onOpenSheet }) {
  const { canEdit } = useOrderPermissions(order);

  return (
    <ScreenHeader
      title={order.number === null ? 'Order · New' : `Order ${formatOrderNumber(order)}`}
      subtitle={
        <>
          <OrderBranchSwitcher order={order} />
          {order.isPending ? <PendingPill /> : null}
        </>
      }
      right={
        <>
          <IconButton
            icon="print-outline"
            label="Print or share"
            onPress={() => onOpenSheet('documents')}
          />
          {canEdit ? (
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              onPress={() => onOpenSheet('menu')}
            />
          ) : null}
        </>
      }
    />
  );
}
