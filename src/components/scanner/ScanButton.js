import { router } from 'expo-router';

import { IconButton } from '../ui/IconButton';

/** Props go to `IconButton`. */
export function ScanButton(props) {
  return (
    <IconButton
      icon="qr-code-outline"
      label="Scan a code"
      onPress={() => router.navigate('/scan')}
      {...props}
    />
  );
}
