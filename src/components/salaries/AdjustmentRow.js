import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { removeSalaryAdjustment } from '../../services/salaryWrites';
import { showToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ADJUSTMENT_KINDS, describeAdjustment } from './salaryText';

export function AdjustmentRow({ period, adjustment, isEditable }) {
  const { formatAmount } = useMoney();
  const title = describeAdjustment(adjustment, formatAmount);
  return (
    <ListRow
      icon={ADJUSTMENT_KINDS[adjustment.kind].icon}
      title={title}
      subtitle={`${formatDate(adjustment.createdAt)} · ${adjustment.reason}`}
      trailing={
        isEditable ? <RemoveButton period={period} adjustment={adjustment} title={title} /> : null
      }
    />
  );
}

function RemoveButton({ period, adjustment, title }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeAdjustment() {
    await removeSalaryAdjustment(period, adjustment);
    showToast(`${title} removed`);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Remove ${title}`}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove this adjustment?"
        message={`${title} · ${adjustment.reason}`}
        confirmLabel="Remove"
        variant="danger"
        onConfirm={removeAdjustment}
      />
    </>
  );
}
