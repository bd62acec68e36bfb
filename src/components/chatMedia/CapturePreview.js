import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../theme';
import { MediaHeader } from '../media/MediaHeader';
import { VideoPlayback } from '../media/VideoPlayback';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';

export function CapturePreview({ asset: { type, uri }, onRetake, onSend, onClose }) {
  return (
    <>
      <MediaHeader title="Preview" subtitle="Not sent yet" onClose={onClose} />
      <View style={styles.fill}>
        {type === 'video' ? (
          <VideoPlayback uri={uri} areControlsVisible />
        ) : (
          <Image
            source={{ uri }}
            contentFit="contain"
            accessibilityLabel="Your photo"
            style={styles.fill}
          />
        )}
      </View>
      <Row gap="md" style={styles.actions}>
        <Column flex>
          <ActionButton label="Retake" variant="secondary" onPress={onRetake} />
        </Column>
        <Column flex>
          <ActionButton label="Send" icon="arrow-up" onPress={onSend} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { padding: PAGE_MARGIN },
});
