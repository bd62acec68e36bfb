import { useState } from 'react';

import { AssignSheet } from './AssignSheet';
import { CancelSheet } from './CancelSheet';
import { DocumentsSheet } from './DocumentsSheet';
import { IssueSheet } from './IssueSheet';
import { MenuSheet } from './MenuSheet';
import { PaymentSheet, PickupPaymentSheet } from './PaymentSheet';
import { PickupPrepaymentSheet, PrepaymentSheet } from './PrepaymentSheet';
import { DepositRefundSheet, RefundSheet } from './RefundSheet';

const SHEETS = {
  assign: AssignSheet,
  cancel: CancelSheet,
  depositRefund: DepositRefundSheet,
  documents: DocumentsSheet,
  issue: IssueSheet,
  menu: MenuSheet,
  payment: PaymentSheet,
  pickupPayment: PickupPaymentSheet,
  pickupPrepayment: PickupPrepaymentSheet,
  prepayment: PrepaymentSheet,
  refund: RefundSheet,
};

/** Render it with `key={name}`. `setName` is the state setter of `name`; null closes the sheet. */
export function ActiveSheet({ name, setName, order }) {
  // A write must carry the values that the user saw, or the server cannot detect a conflict.
  const [orderSnapshot] = useState(order);
  const SheetComponent = SHEETS[name];

  // A sheet may open its successor before it closes.
  function closeSheet() {
    setName((currentName) => (currentName === name ? null : currentName));
  }

  return <SheetComponent order={orderSnapshot} onClose={closeSheet} onOpenSheet={setName} />;
}
