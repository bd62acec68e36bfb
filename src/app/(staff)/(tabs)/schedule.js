import { ScheduleScreen } from '../../../components/schedule/ScheduleScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useCurrentBranch } from '../../../hooks/useCurrentBranch';

export default function ScheduleRoute() {
  const { branch } = useCurrentBranch();
  return (
    <AccessGuard section="schedule">{branch && <ScheduleScreen branch={branch} />}</AccessGuard>
  );
}
