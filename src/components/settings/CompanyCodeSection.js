import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { replaceCompanyCode } from '../../services/settingsWrites';
import { showToast } from '../../stores/toastStore';
import { formatJoinMessage } from '../invites/inviteText';
import { JoinCodeCard } from '../invites/JoinCodeCard';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

export function CompanyCodeSection({ company }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function replaceCode() {
    await replaceCompanyCode();
    showToast('Code replaced');
  }

  return (
    <>
      <SectionHeader title="Workshop code" />
      <JoinCodeCard
        code={company.code}
        caption="Clients enter this code to join your workshop. Employees need an invite instead."
        shareMessage={formatJoinMessage(company.name, company.code)}
      />
      <TextButton
        icon="refresh-outline"
        label="Replace code"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Replace the workshop code?"
        message="The current code stops working at once. Clients who have already joined stay."
        confirmLabel="Replace"
        variant="danger"
        onConfirm={replaceCode}
      />
    </>
  );
}
