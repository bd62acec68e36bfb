import { CompanyForm } from '../../../components/settings/CompanyForm';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useSession } from '../../../hooks/useSession';

export default function CompanyScreen() {
  const { company } = useSession();
  return (
    <AccessGuard section="settings">
      <CompanyForm company={company} />
    </AccessGuard>
  );
}
