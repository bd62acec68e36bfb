import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../stores/toastStore';
import { CONTROL_HEIGHT, PAGE_MARGIN, shadows, spacing } from '../../theme';
import { Banner } from './Banner';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 5000;

/** Renders the toast of `showToast`. Mount it once, after the sheet provider, so that it is on top. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      hideToast,
      toast.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;

  const { message, detail, tone, action } = toast;
  const runAction = () => {
    hideToast();
    action?.onPress();
  };
  // A success toast covers the header, which stays tappable, instead of the result that it announces.
  const headerOffset = tone === 'success' && !action ? 0 : CONTROL_HEIGHT;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[
        styles.host,
        !action && styles.passive,
        { top: insets.top + headerOffset + spacing.xs },
      ]}
    >
      <Banner
        tone={tone}
        title={message}
        message={detail}
        actionLabel={action?.label}
        onAction={runAction}
        style={styles.toast}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN },
  passive: { pointerEvents: 'none' },
  toast: { minHeight: CONTROL_HEIGHT, ...shadows.floating },
});
