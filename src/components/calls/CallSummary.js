import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CALL_ENDINGS } from '../../constants/callTexts';
import { useAccess } from '../../hooks/useAccess';
import { darkColors, radius, spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { CallStatusText } from './CallStatusText';

/** Who the call is with and its state, shown while there are no tiles. */
export function CallSummary({ call }) {
  const { height } = useWindowDimensions();
  const { isClient } = useAccess();
  // A client's subtitle is the employee's name, whereas an employee's is the chat's title.
  const subtitleIcon = isClient ? 'person-outline' : 'disc-outline';
  const [peer] = call.peers;
  const personName = call.status === 'incoming' ? call.callerName : peer?.name;
  const message = CALL_ENDINGS[call.endReason]?.message;

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingTop: height * 0.04 }]}>
      <View style={styles.halo}>
        <View style={styles.halo}>
          <InitialsAvatar name={call.title} size={height * 0.16} palette={darkColors} />
        </View>
      </View>
      <Typography
        variant="title"
        color="onNavy"
        align="center"
        numberOfLines={2}
        accessibilityRole="header"
      >
        {call.title}
      </Typography>
      <CallStatusText call={call} />
      {message ? (
        <Typography color="onNavyMuted" align="center">
          {message}
        </Typography>
      ) : null}
      {call.subtitle ? <DetailPill icon={subtitleIcon} text={call.subtitle} /> : null}
      {personName && ![call.title, call.subtitle].includes(personName) ? (
        <DetailPill icon="person-outline" text={personName} />
      ) : null}
      {peer?.isMuted ? (
        <DetailPill icon="mic-off-outline" text={`${getFirstName(peer.name)} is muted`} />
      ) : null}
    </ScrollView>
  );
}

function DetailPill({ icon, text }) {
  return (
    <Row style={styles.pill}>
      <Icon name={icon} size={16} color="onNavyMuted" />
      <Typography
        variant="captionStrong"
        color="onNavyMuted"
        numberOfLines={1}
        style={styles.pillText}
      >
        {text}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md },
  halo: { padding: spacing.lg, borderRadius: radius.round, backgroundColor: darkColors.callHalo },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.round,
    backgroundColor: darkColors.fill,
  },
  pillText: { flexShrink: 1 },
});
