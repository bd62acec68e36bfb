import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { updateEmployee } from '../../services/settingsWrites';
import { showToast } from '../../stores/toastStore';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const DEACTIVATION = {
  active: false,
  label: 'Deactivate',
  icon: 'person-remove-outline',
  variant: 'danger',
  message: 'Access to the workshop ends at once. Orders, payments and salary history stay.',
  successMessage: 'Employee deactivated',
};
const REACTIVATION = {
  active: true,
  label: 'Reactivate',
  icon: 'person-add-outline',
  variant: 'primary',
  message: 'They get their role and branches back, and base pay counts from this month.',
  successMessage: 'Employee reactivated',
};

export function EmployeeStatusButton({ employee }) {
  const isOnline = useIsOnline();
  const availableChange = employee.active ? DEACTIVATION : REACTIVATION;
  // Held in state so that the sheet keeps its text while it closes.
  const [change, setChange] = useState(availableChange);
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    setChange(availableChange);
    setIsConfirming(true);
  }

  async function applyChange() {
    await updateEmployee(employee.id, { active: change.active });
    showToast(change.successMessage);
  }

  return (
    <>
      <ActionButton
        variant="secondary"
        icon={availableChange.icon}
        label={`${availableChange.label} employee`}
        disabled={!isOnline}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${change.label} ${employee.name}?`}
        message={change.message}
        confirmLabel={change.label}
        variant={change.variant}
        onConfirm={applyChange}
      />
    </>
  );
}
