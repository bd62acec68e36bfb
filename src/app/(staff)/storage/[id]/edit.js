import { useLocalSearchParams } from 'expo-router';

import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EditStorageScreen } from '../../../../components/storage/EditStorageScreen';

export default function EditStorageRoute() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard managersOnly section="storage">
      <EditStorageScreen itemId={id} />
    </AccessGuard>
  );
}
