import { useMoney } from '../../hooks/useMoney';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';

/** Asks what to do with the part of a payment that exceeds the amount due. */
export function SurplusActions({ surplus, method, onGiveChange, onKeepSurplus }) {
  const { formatAmount } = useMoney();
  const isCash = method === 'cash';

  return (
    <Column gap="sm">
      {isCash ? (
        <ActionButton label={`Give ${formatAmount(surplus)} change`} onPress={onGiveChange} />
      ) : null}
      <ActionButton
        label={`Keep ${formatAmount(surplus)} as prepayment`}
        variant={isCash ? 'secondary' : 'primary'}
        onPress={onKeepSurplus}
      />
    </Column>
  );
}
