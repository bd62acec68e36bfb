import { AccessGuard } from '../../../components/shell/AccessGuard';
import { StorageList } from '../../../components/storage/StorageList';

export default function StorageRoute() {
  return (
    <AccessGuard section="storage">
      <StorageList />
    </AccessGuard>
  );
}
