import { ROLE_LABELS } from '../../constants/roles';
import { formatBranchNames } from '../branches/branchText';

/** Describes an employee or an invite: "Manager · Riverside". */
export function formatAssignment({ role, branchIds }, branches) {
  const branchNames = role === 'owner' ? 'All branches' : formatBranchNames(branches, branchIds);
  return `${ROLE_LABELS[role]} · ${branchNames}`;
}
