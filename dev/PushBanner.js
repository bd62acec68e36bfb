import { StyleSheet } from 'react-native';

import { Card } from '../src/components/ui/Card';
import { Row } from '../src/components/ui/Row';
import { TextButton } from '../src/components/ui/TextButton';
import { Typography } from '../src/components/ui/Typography';
import { PAGE_MARGIN, shadows } from '../src/theme';
import { dismissPush, tapPush, useRecordedPushStore } from './adapters/notifications';

/** Stands in for the system's notification banner. */
export function PushBanner() {
  const push = useRecordedPushStore((state) => state.push);
  if (!push) return null;

  return (
    <Card gap="xs" style={styles.banner}>
      <Typography variant="bodyStrong">Push: {push.title}</Typography>
      <Typography variant="caption">{push.body}</Typography>
      <Row justify="space-between">
        <TextButton label="Dismiss push" onPress={dismissPush} />
        <TextButton label="Open push" onPress={tapPush} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    bottom: 96,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    ...shadows.floating,
  },
});
