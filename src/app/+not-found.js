import { router } from 'expo-router';

import { FallbackScreen } from '../components/shell/FallbackScreen';
import { useAccess } from '../hooks/useAccess';
import { useSession } from '../hooks/useSession';

export default function NotFoundScreen() {
  const { isSignedIn } = useSession();
  const { isStaff } = useAccess();
  // The router ignores navigation to a guarded route.
  const authPath = isSignedIn ? '/welcome' : '/sign-in';

  return (
    <FallbackScreen
      title="Page not found"
      message="This link is out of date or mistyped."
      actionLabel="Go to Home"
      actionIcon="home-outline"
      onAction={() => router.dismissTo(isStaff ? '/' : authPath)}
    />
  );
}
