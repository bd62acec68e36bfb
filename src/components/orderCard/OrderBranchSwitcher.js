import { router } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { BranchSwitcher } from '../branches/BranchSwitcher';

/** Leaves the card for the order list when the new selection excludes `order`. */
export function OrderBranchSwitcher({ order }) {
  const { branches } = useSession();
  if (branches.length < 2) return null;

  function handleBranchChange(branchId) {
    const includesOrder = branchId === null || branchId === order.branchId;
    if (!includesOrder) router.dismissTo('/orders');
  }

  return <BranchSwitcher onChange={handleBranchChange} />;
}
