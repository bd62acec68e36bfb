import { LoyaltyForm } from '../../../components/settings/LoyaltyForm';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useSession } from '../../../hooks/useSession';

export default function LoyaltyScreen() {
  const { company } = useSession();
  return (
    <AccessGuard section="settings">
      <LoyaltyForm company={company} />
    </AccessGuard>
  );
}
