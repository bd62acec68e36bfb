import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useMoney } from '../../hooks/useMoney';
import { postHandover } from '../../services/api/cash';
import { invalidateCash } from '../../services/cashCache';
import { showToast } from '../../stores/toastStore';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function HandOverButton({ amount, disabled }) {
  const { formatAmount } = useMoney();
  // One id per opening of the sheet, so a retry after a lost response cannot hand over twice.
  const [handoverId, setHandoverId] = useState(null);

  async function submitHandover() {
    const request = { id: handoverId, expectedAmount: amount };
    const handover = await postHandover(request).finally(invalidateCash);
    showToast(`Handed over ${formatAmount(handover.amount)}`);
  }

  return (
    <>
      <ActionButton
        compact
        label="Hand over"
        disabled={disabled}
        onPress={() => setHandoverId(randomUUID())}
      />
      <ConfirmSheet
        visible={handoverId !== null}
        title={`Hand over ${formatAmount(amount)}?`}
        message="Give the cash to a manager or the owner. They count it and confirm it on their phone."
        confirmLabel={`Hand over ${formatAmount(amount)}`}
        onConfirm={submitHandover}
        onClose={() => setHandoverId(null)}
      />
    </>
  );
}
