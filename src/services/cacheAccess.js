/** True if `profile` may be denied data that `previousProfile` could load. */
export function hasLostAccess(previousProfile, profile) {
  const branchIds = profile.branches.map(({ id }) => id);
  return (
    previousProfile.role !== profile.role ||
    previousProfile.sections.some((section) => !profile.sections.includes(section)) ||
    previousProfile.branches.some(({ id }) => !branchIds.includes(id))
  );
}
