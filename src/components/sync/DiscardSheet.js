import { useMoney } from '../../hooks/useMoney';
import { useQueueEntries } from '../../hooks/useQueueEntries';
import { discardEntry } from '../../services/offlineQueue';
import { selectWithDependents } from '../../services/offlineQueue/entries';
import { showToast } from '../../stores/toastStore';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { describeEntry } from './entryText';

const isPayment = (entry) => entry.type === 'createPayment';

export function DiscardSheet({ entry, visible, onClose }) {
  const { formatAmount } = useMoney();
  const { entries } = useQueueEntries();
  const { title, subtitle } = describeEntry(entry, formatAmount);
  const dependents = selectWithDependents(entries, ({ id }) => id === entry.id).slice(1);
  const discardedDependents = dependents.filter((dependent) => !isPayment(dependent));
  const paidAmount = dependents
    .filter(isPayment)
    .reduce((sum, { request }) => sum + request.amount, 0);

  async function confirmDiscard() {
    await discardEntry(entry.id);
    showToast('Change discarded');
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title="Discard this change?"
      message={`${title} · ${subtitle}. This can’t be undone.`}
      confirmLabel="Yes, discard it"
      cancelLabel="Keep it"
      variant="danger"
      onConfirm={confirmDiscard}
    >
      {discardedDependents.length > 0 ? (
        <Column>
          <Typography variant="captionStrong" color="mutedText">
            Discarded with it
          </Typography>
          {discardedDependents.map((dependent) => (
            <ListRow key={dependent.id} {...describeEntry(dependent, formatAmount)} />
          ))}
        </Column>
      ) : null}
      {paidAmount > 0 ? (
        <Banner
          icon="cash-outline"
          title={`The ${formatAmount(paidAmount)} you took is kept`}
          message={
            entry.type === 'createClient'
              ? 'It needs this client, so they can’t be discarded.'
              : 'It will be sent for the client and flagged for checking.'
          }
        />
      ) : null}
      {isPayment(entry) ? (
        <Banner
          title="This money won’t be recorded"
          message="If you took it, record the payment again."
        />
      ) : null}
    </ConfirmSheet>
  );
}
