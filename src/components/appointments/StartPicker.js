import { useAdapters } from '../../context/AdaptersContext';
import { removeUtcOffset } from '../../utils/dates';

/**
 * Edits a wall-clock time as UTC, and passes it to `onChange` without an offset. The server resolves
 * it, because the branch's offset on that date can differ from its current one.
 */
export function StartPicker({ title, visible, start, onChange, onClose }) {
  const { DatePicker } = useAdapters();

  function confirmDate(date) {
    onClose();
    onChange(removeUtcOffset(date.toISOString()));
  }

  return (
    <DatePicker
      modal
      mode="datetime"
      title={title}
      open={visible}
      date={new Date(`${removeUtcOffset(start)}Z`)}
      minuteInterval={5}
      timeZoneOffsetInMinutes={0}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}
