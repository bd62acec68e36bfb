import { BranchList } from '../../../../components/branches/BranchList';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function BranchesScreen() {
  return (
    <AccessGuard section="settings">
      <BranchList />
    </AccessGuard>
  );
}
