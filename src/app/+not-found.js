import { router } from 'expo-router';

import { FallbackScreen } from '../components/shell/FallbackScreen';
import { getHomePath } from '../services/homePath';

export default function NotFoundScreen() {
  return (
    <FallbackScreen
      title="Page not found"
      message="This link is out of date or mistyped."
      actionLabel="Go to Home"
      actionIcon="home-outline"
      onAction={() => router.dismissTo(getHomePath())}
    />
  );
}
