import { BranchSwitcher } from '../../../../components/branches/BranchSwitcher';
import { HandoverList } from '../../../../components/cash/HandoverList';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { ConnectionBanner } from '../../../../components/shell/ConnectionBanner';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useCurrentBranch } from '../../../../hooks/useCurrentBranch';

export default function HandoverHistoryScreen() {
  const { branchId } = useCurrentBranch();
  return (
    <AccessGuard section="money">
      <Screen
        scroll={false}
        header={<ScreenHeader title="Handovers" subtitle={<BranchSwitcher />} />}
      >
        <ConnectionBanner message="Showing saved figures" />
        <HandoverList filters={{ branchId }} />
      </Screen>
    </AccessGuard>
  );
}
