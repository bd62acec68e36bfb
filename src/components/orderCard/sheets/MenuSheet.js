import { STAGES } from '../../../constants/stages';
import { getPreviousStage } from '../../../utils/orderRules';
import { ActionSheet } from '../../ui/ActionSheet';
import { openOrderEditor } from '../navigation';
import { moveOrder } from '../orderActions';

export function MenuSheet({ order, onClose, onOpenSheet }) {
  const previousStage = getPreviousStage(order.stage);
  const actions = [
    { label: 'Edit order', icon: 'create-outline', onPress: () => openOrderEditor(order) },
    {
      label: 'Assign technician',
      icon: 'person-add-outline',
      onPress: () => onOpenSheet('assign'),
    },
    previousStage && {
      label: `Back to ${STAGES[previousStage].label}`,
      icon: 'arrow-undo-outline',
      onPress: () => moveOrder(order, previousStage),
    },
    order.paid > 0 && {
      label: 'Refund deposit',
      icon: 'cash-outline',
      onPress: () => onOpenSheet('depositRefund'),
    },
    {
      label: 'Cancel order',
      icon: 'close-circle-outline',
      danger: true,
      onPress: () => onOpenSheet('cancel'),
    },
  ].filter(Boolean);

  return <ActionSheet visible title="Order actions" actions={actions} onClose={onClose} />;
}
