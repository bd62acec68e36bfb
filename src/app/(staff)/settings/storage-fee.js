import { StorageFeeForm } from '../../../components/settings/StorageFeeForm';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useSession } from '../../../hooks/useSession';

export default function StorageFeeScreen() {
  const { company } = useSession();
  return (
    <AccessGuard section="settings">
      <StorageFeeForm company={company} />
    </AccessGuard>
  );
}
