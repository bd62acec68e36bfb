import { DiscardSheet } from '../ui/Sheet';

/** @param {{guard: ReturnType<typeof import('../../hooks/useDiscardGuard').useDiscardGuard>}} props */
export function DiscardChangesSheet({ guard }) {
  return (
    <DiscardSheet
      visible={guard.isConfirming}
      onKeep={guard.keepEditing}
      onDiscard={guard.discardChanges}
    />
  );
}
