import { StyleSheet } from 'react-native';

import { CALL_ENDINGS, CALL_STATUS_TEXTS } from '../../constants/callTexts';
import { useNow } from '../../hooks/useNow';
import { formatCallDuration } from '../../utils/calls';
import { Typography } from '../ui/Typography';

const TIMER_INTERVAL_MS = 500;

function describeStatus({ status, endReason, isVideo, connectedAt }, now) {
  if (status === 'ended') return CALL_ENDINGS[endReason].title;
  if (status === 'incoming') return isVideo ? 'Incoming video call' : 'Incoming call';
  if (status === 'connected') return formatCallDuration(Math.max(0, now - connectedAt) / 1000);
  return CALL_STATUS_TEXTS[status];
}

export function CallStatusText({ call, ...textProps }) {
  const now = useNow(TIMER_INTERVAL_MS);
  const isProminent = call.status === 'reconnecting' || call.status === 'ended';
  return (
    <Typography
      aria-live={call.status === 'connected' ? 'off' : 'polite'}
      variant={isProminent ? 'bodyStrong' : 'body'}
      color={isProminent ? 'primary' : 'onNavyMuted'}
      align="center"
      style={styles.text}
      {...textProps}
    >
      {describeStatus(call, now)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
