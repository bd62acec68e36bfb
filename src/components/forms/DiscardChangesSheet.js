import { ConfirmSheet } from '../ui/ConfirmSheet';

/** @param {{guard: ReturnType<typeof import('../../hooks/useDiscardGuard').useDiscardGuard>}} props */
export function DiscardChangesSheet({ guard }) {
  return (
    <ConfirmSheet
      visible={guard.isConfirming}
      onClose={guard.keepEditing}
      onConfirm={guard.discardChanges}
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      variant="danger"
    />
  );
}
