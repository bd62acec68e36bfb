import { useEffect } from 'react';

import { reportError } from '../../services/crashReports';
import { FallbackScreen } from './FallbackScreen';

export function CrashScreen({ error, retry }) {
  useEffect(() => {
    reportError(error);
  }, [error]);

  return (
    <FallbackScreen
      title="Something went wrong"
      message="This screen stopped working. Everything you saved is safe."
      actionLabel="Try again"
      actionIcon="refresh"
      onAction={retry}
    />
  );
}
