import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { getHomePath } from '../../services/homePath';
import { FallbackScreen } from './FallbackScreen';

/** Mounts `children` only for users who may open them, so a hidden section sends no request. */
export function AccessGuard({ section, managersOnly = false, children }) {
  const { hasSection, isManager } = useAccess();
  if (hasSection(section) && (isManager || !managersOnly)) return children;

  return (
    <FallbackScreen
      icon="lock-closed-outline"
      title="No access"
      message="Ask the workshop’s owner if you need this section."
      actionLabel="Go to Home"
      actionIcon="home-outline"
      onAction={() => router.dismissTo(getHomePath())}
    />
  );
}
