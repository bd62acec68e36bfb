import { useState } from 'react';

import { useOrder } from '../../hooks/useOrders';
import { ActiveSheet } from '../orderCard/sheets/ActiveSheet';

/** Opens the order's issue sheet once, if the order is ready. */
export function IssueOffer({ orderId }) {
  const { data: order } = useOrder(orderId);
  const [sheetName, setSheetName] = useState(order?.stage === 'ready' ? 'issue' : null);
  if (!sheetName) return null;

  return <ActiveSheet key={sheetName} name={sheetName} setName={setSheetName} order={order} />;
}
