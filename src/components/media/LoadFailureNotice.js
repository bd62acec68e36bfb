import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

export function LoadFailureNotice({ message, offlineMessage, onRetry }) {
  const colors = useThemeColors();
  const isOnline = useIsOnline();

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors.mediaScrim }]}>
      <Typography flex variant="caption" color="onNavy">
        {isOnline ? message : offlineMessage}
      </Typography>
      <ActionButton compact label="Retry" onPress={onRetry} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Below the viewer's header, so that the thumbnail stays visible.
  notice: {
    position: 'absolute',
    top: 64,
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
});
