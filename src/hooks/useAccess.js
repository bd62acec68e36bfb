import { useSession } from './useSession';

export function useAccess() {
  const { role, sections } = useSession();
  const isOwner = role === 'owner';
  const isManager = isOwner || role === 'manager';

  return {
    role,
    isOwner,
    isManager,
    isStaff: isManager || role === 'technician',
    isClient: role === 'client',
    hasSection: (section) => sections.includes(section),
  };
}
