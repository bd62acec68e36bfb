import { SettingsMenu } from '../../../components/settings/SettingsMenu';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useSession } from '../../../hooks/useSession';

export default function SettingsMenuScreen() {
  const { company, branches } = useSession();
  return (
    <AccessGuard section="settings">
      <SettingsMenu company={company} branches={branches} />
    </AccessGuard>
  );
}
