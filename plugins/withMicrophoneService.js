const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Declares the type of react-native-background-actions' service, which Android 14 requires. */
module.exports = function withMicrophoneService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'microphone' } },
    ];
    return manifestConfig;
  });
};
