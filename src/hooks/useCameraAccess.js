import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { subscribeToResume } from '../services/connectivity';

/**
 * Requests the permission on mount, and reads it again when the user returns from Settings.
 * @returns {'pending' | 'granted' | 'denied'}
 */
export function useCameraAccess() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => subscribeToResume(refreshPermission), [refreshPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
