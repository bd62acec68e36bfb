import { setSelectedBranch, useBranchStore } from '../stores/branchStore';
import { useSession } from './useSession';

const ALL_BRANCHES = 'all';

/**
 * `branchId` filters lists, and is null for "All branches" (`selectBranch(null)`).
 * `branch` is where new records go: the selected branch, or else the user's first one.
 */
export function useCurrentBranch() {
  const { user, branches } = useSession();
  const selectedId = useBranchStore((state) => state.branchIdByUserId[user?.id]);

  const isAllBranches = selectedId === ALL_BRANCHES && branches.length > 1;
  const branch = branches.find(({ id }) => id === selectedId) ?? branches[0] ?? null;

  return {
    branch,
    branchId: isAllBranches ? null : (branch?.id ?? null),
    branches,
    isAllBranches,
    selectBranch: (branchId) => setSelectedBranch(user?.id, branchId ?? ALL_BRANCHES),
  };
}
