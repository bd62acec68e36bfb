import { BranchForm } from '../../../../components/branches/BranchForm';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function NewBranchScreen() {
  return (
    <AccessGuard section="settings">
      <BranchForm />
    </AccessGuard>
  );
}
