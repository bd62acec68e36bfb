import { getNextStage } from '../../utils/orderRules';
import { ActionButton } from '../ui/ActionButton';
import { moveOrder } from './orderActions';

const DOUBLE_TAP_INTERVAL_MS = 500;
const LABELS = {
  inRepair: 'Start repair',
  painting: 'To painting',
  qualityCheck: 'To quality check',
  ready: 'Mark ready',
  issued: 'Issue',
};

function waitForDoubleTapInterval() {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

export function NextStageButton({ order, onIssue }) {
  const nextStage = getNextStage(order.stage);
  const isIssueNext = nextStage === 'issued';

  // A queued write resolves at once. The button stays busy so that a double tap moves one stage.
  function advanceStage() {
    return Promise.all([moveOrder(order, nextStage), waitForDoubleTapInterval()]);
  }

  return (
    <ActionButton
      label={LABELS[nextStage]}
      trailingIcon={isIssueNext ? 'checkmark' : 'arrow-forward'}
      onPress={isIssueNext ? onIssue : advanceStage}
    />
  );
}
