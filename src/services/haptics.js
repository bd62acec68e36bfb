import * as Haptics from 'expo-haptics';

export function playLightHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
