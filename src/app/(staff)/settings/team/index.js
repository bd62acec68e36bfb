import { TeamList } from '../../../../components/employees/TeamList';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function TeamScreen() {
  return (
    <AccessGuard section="settings">
      <TeamList />
    </AccessGuard>
  );
}
