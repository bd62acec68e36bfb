import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../context/AdaptersContext';
import { dismissEndedCall, flipCamera, minimizeCall } from '../../services/calls';
import { darkColors, PAGE_MARGIN, spacing, TOUCH_TARGET } from '../../theme';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { CallControls } from './CallControls';
import { CallStatusText } from './CallStatusText';
import { CallSummary } from './CallSummary';
import { ParticipantGrid, SelfView } from './ParticipantGrid';

export function CallScreen({ call }) {
  const insets = useSafeAreaInsets();
  const isEnded = call.status === 'ended';
  const isGroup = call.peers.length > 1;
  const hasTiles = isGroup || call.peers.some((peer) => peer.videoStream || call.cameraStream);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isEnded) dismissEndedCall();
      else minimizeCall();
      return true;
    });
    return () => subscription.remove();
  }, [isEnded]);

  return (
    <Column
      role="dialog"
      aria-label="Call"
      gap="lg"
      onAccessibilityEscape={isEnded ? dismissEndedCall : minimizeCall}
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.xxl },
      ]}
    >
      <StatusBar style="light" />
      <CallHeader call={call} showsTitle={hasTiles} />
      <Column flex>
        {hasTiles ? <ParticipantGrid call={call} /> : <CallSummary call={call} />}
        {call.cameraStream && !isGroup ? <SelfView isOverlay call={call} /> : null}
      </Column>
      {call.cameraError ? <CameraErrorBanner cameraError={call.cameraError} /> : null}
      <Row align="flex-start" gap="none">
        <CallControls call={call} />
      </Row>
    </Column>
  );
}

function CallHeader({ call, showsTitle }) {
  return (
    <Row>
      <View style={styles.headerSlot}>
        {call.status === 'ended' ? null : (
          <IconButton
            icon="chevron-down"
            label="Minimise call"
            color="onNavy"
            fill="mediaControl"
            onPress={minimizeCall}
          />
        )}
      </View>
      <Column flex>
        {showsTitle ? (
          <>
            <Typography variant="subheading" color="onNavy" align="center" numberOfLines={1}>
              {call.title}
            </Typography>
            <CallStatusText call={call} />
          </>
        ) : null}
      </Column>
      <View style={styles.headerSlot}>
        {call.cameraStream ? (
          <IconButton
            icon="camera-reverse-outline"
            label="Flip camera"
            color="onNavy"
            fill="mediaControl"
            onPress={flipCamera}
          />
        ) : null}
      </View>
    </Row>
  );
}

function CameraErrorBanner({ cameraError }) {
  const { systemSettings } = useAdapters();
  if (cameraError === 'unavailable') {
    return <Banner title="The camera didn’t start" message="Another app may be using it." />;
  }
  return (
    <Banner
      title="Camera access is off"
      message="Allow it so that others can see you."
      actionLabel="Open settings"
      onAction={systemSettings.openSettings}
    />
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: PAGE_MARGIN, backgroundColor: darkColors.background },
  headerSlot: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
