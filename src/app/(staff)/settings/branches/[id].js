import { router, useLocalSearchParams } from 'expo-router';

import { BranchForm } from '../../../../components/branches/BranchForm';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { FallbackScreen } from '../../../../components/shell/FallbackScreen';
import { useSession } from '../../../../hooks/useSession';

export default function EditBranchScreen() {
  const { id: branchId } = useLocalSearchParams();
  const branch = useSession().branches.find(({ id }) => id === branchId);
  return (
    <AccessGuard section="settings">
      {branch ? (
        <BranchForm key={branchId} branch={branch} />
      ) : (
        <FallbackScreen
          icon="location-outline"
          title="Branch not found"
          message="This workshop has no such branch."
          actionLabel="See all branches"
          onAction={() => router.dismissTo('/settings/branches')}
        />
      )}
    </AccessGuard>
  );
}
