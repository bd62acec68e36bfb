import { useLocalSearchParams } from 'expo-router';

import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { StorageItemScreen } from '../../../../components/storage/StorageItemScreen';

export default function StorageItemRoute() {
  const { id, offer } = useLocalSearchParams();
  return (
    <AccessGuard section="storage">
      <StorageItemScreen key={id} itemId={id} offersIssue={offer === 'issue'} />
    </AccessGuard>
  );
}
