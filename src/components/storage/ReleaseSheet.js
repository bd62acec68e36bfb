import { useMoney } from '../../hooks/useMoney';
import { releaseStorageItem } from '../../services/storageItems';
import { showToast } from '../../stores/toastStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FeeBreakdown } from './FeeBreakdown';

export function ReleaseSheet({ item, visible, onClose, onReleased }) {
  const { formatAmount } = useMoney();
  const feeSummary =
    item.fee > 0
      ? `${formatAmount(item.fee)} will be added to the client’s balance.`
      : 'There is no fee.';

  async function releaseItem() {
    const releasedItem = await releaseStorageItem(item);
    showToast('Set released');
    onReleased(releasedItem);
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={`Release to ${item.clientName}?`}
      message={`${feeSummary} A release can’t be undone.`}
      confirmLabel="Release set"
      cancelLabel="Not now"
      onConfirm={releaseItem}
      onClose={onClose}
    >
      <FeeBreakdown item={item} totalLabel="Storage fee" />
    </ConfirmSheet>
  );
}
