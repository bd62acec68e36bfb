import { SectionAccessForm } from '../../../components/settings/SectionAccessForm';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useSession } from '../../../hooks/useSession';

export default function SectionAccessScreen() {
  const { company } = useSession();
  return (
    <AccessGuard section="settings">
      <SectionAccessForm company={company} />
    </AccessGuard>
  );
}
