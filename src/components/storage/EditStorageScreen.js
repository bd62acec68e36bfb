import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useStorageItem } from '../../hooks/useStorage';
import { updateStorageItem } from '../../services/storageItems';
import { showToast } from '../../stores/toastStore';
import { navigateBack } from '../ui/ScreenHeader';
import { LoadingScreen } from '../ui/LoadingScreen';
import { StorageForm } from './StorageForm';

function closeEditor() {
  showToast('Set saved');
  navigateBack();
}

export function EditStorageScreen({ itemId }) {
  const { branch: currentBranch, branches } = useCurrentBranch();
  const query = useStorageItem(itemId);
  const item = query.data;
  if (!item) return <LoadingScreen title="Edit set" query={query} />;

  const { branchId, description, count, location, checkedIn } = item;
  return (
    <StorageForm
      title="Edit set"
      submitLabel="Save"
      item={item}
      branch={branches.find(({ id }) => id === branchId) ?? currentBranch}
      values={{ description, count, location, checkedIn }}
      onSubmit={(values) => updateStorageItem(item, values)}
      onSaved={closeEditor}
    />
  );
}
