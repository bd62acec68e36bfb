import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { FallbackScreen } from '../../../components/shell/FallbackScreen';
import { useSession } from '../../../hooks/useSession';
import { getRecordPath } from '../../../services/documents/recordLinks';
import { getHomePath } from '../../../services/homePath';
import NotFoundScreen from '../../+not-found';

/** The target of a printed QR code. The record's own screen checks access. */
export default function RecordLinkScreen() {
  const { role } = useSession();
  const path = getRecordPath(useLocalSearchParams(), role);
  const isFocused = useIsFocused();

  useEffect(() => {
    // dismissTo reuses the role's mounted navigator, whereas replace would mount a second one.
    if (path && role && isFocused) router.dismissTo(path, { withAnchor: true });
  }, [path, role, isFocused]);

  if (!path) return <NotFoundScreen />;
  if (role) return null;

  return (
    <FallbackScreen
      icon="qr-code-outline"
      title="Sign in to see these wheels"
      message="They open once you’ve signed in and joined the workshop."
      actionLabel="Continue"
      onAction={() => router.push(getHomePath())}
    />
  );
}
