import { router } from 'expo-router';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { Typography } from '../ui/Typography';

/** Leaves the card for the order list when the new selection excludes `order`. */
export function OrderBranchSwitcher({ order }) {
  const { branches, branchId: selectedBranchId } = useCurrentBranch();
  if (branches.length < 2) return null;

  const includesOrder = (branchId) => branchId === null || branchId === order.branchId;
  // A link can open an order of another branch, where the switcher would name the wrong branch.
  if (!includesOrder(selectedBranchId)) {
    return (
      <Typography variant="caption" color="mutedText" numberOfLines={1}>
        {branches.find(({ id }) => id === order.branchId)?.name}
      </Typography>
    );
  }

  function handleBranchChange(branchId) {
    if (!includesOrder(branchId)) router.dismissTo('/orders');
  }

  return <BranchSwitcher onChange={handleBranchChange} />;
}
