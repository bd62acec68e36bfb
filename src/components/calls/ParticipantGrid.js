import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { darkColors, radius, spacing } from '../../theme';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { useSession } from '../../hooks/useSession';

/** One peer fills the area. With more, the user's own tile takes the last cell of two rows. */
export function ParticipantGrid({ call }) {
  const tiles = call.peers.map((peer) => <ParticipantTile key={peer.userId} participant={peer} />);
  if (tiles.length === 1) return tiles;

  return (
    <Column flex gap="sm">
      <Row flex align="stretch">
        {tiles.slice(0, -1)}
      </Row>
      <Row flex align="stretch">
        {tiles.at(-1)}
        <SelfView call={call} />
      </Row>
    </Column>
  );
}

export function SelfView({ call, isOverlay }) {
  const { user } = useSession();
  const participant = {
    name: user.name,
    isConnected: true,
    isMuted: call.isMuted,
    videoStream: call.cameraStream,
  };
  return (
    <ParticipantTile
      participant={participant}
      label="You"
      isMirrored={call.isFrontCamera}
      isOverlay={isOverlay}
    />
  );
}

function ParticipantTile({ participant, label, isMirrored, isOverlay }) {
  const { StreamView } = useAdapters();
  const { name, isConnected, isMuted, videoStream } = participant;
  const caption = label ?? name;

  return (
    <View
      accessible
      role="img"
      aria-label={isMuted ? `${caption}, muted` : caption}
      style={[styles.tile, isOverlay && styles.overlay]}
    >
      {videoStream && isConnected ? (
        <StreamView
          stream={videoStream}
          isMirrored={isMirrored}
          isOverlay={isOverlay}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <InitialsAvatar name={name} size={72} palette={darkColors} />
      )}
      {isConnected ? null : (
        <Typography variant="caption" color="onNavyMuted">
          Connecting…
        </Typography>
      )}
      <Row gap="xs" style={styles.caption}>
        {isMuted ? <Icon name="mic-off" size={14} color="primary" /> : null}
        <Typography variant="label" color="onNavy" numberOfLines={1} style={styles.name}>
          {caption}
        </Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: darkColors.surface,
  },
  overlay: {
    position: 'absolute',
    right: spacing.sm,
    top: spacing.sm,
    width: '26%',
    aspectRatio: 3 / 4,
    borderWidth: 2,
    borderColor: darkColors.background,
  },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '85%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: darkColors.mediaScrim,
  },
  name: { flexShrink: 1 },
});
