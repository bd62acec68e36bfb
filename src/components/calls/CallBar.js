import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { expandCall } from '../../services/calls';
import { darkColors, PAGE_MARGIN } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { CallStatusText } from './CallStatusText';

export function CallBar({ call }) {
  const { top } = useSafeAreaInsets();
  const backgroundColor = call.status === 'ended' ? darkColors.fill : darkColors.successFill;
  // Each screen pads itself for the status bar. The negative margin moves that padding under the bar.
  return (
    <View style={[styles.bar, { backgroundColor, paddingTop: top, marginBottom: -top }]}>
      <StatusBar style="light" />
      <Touchable accessibilityLabel="Return to call" onPress={expandCall}>
        <Row>
          <Icon name={call.isMuted ? 'mic-off' : 'call'} size={18} color="onNavy" />
          {call.cameraStream ? <Icon name="videocam" size={18} color="onNavy" /> : null}
          <Typography flex variant="bodyStrong" color="onNavy" numberOfLines={1}>
            {call.title}
          </Typography>
          <CallStatusText call={call} variant="captionStrong" color="onNavy" />
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, paddingHorizontal: PAGE_MARGIN },
});
