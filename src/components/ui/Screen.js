import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '../../hooks/useThemeColors';
import { CONTROL_HEIGHT, PAGE_MARGIN, spacing } from '../../theme';
import { PullToRefresh } from './PullToRefresh';

/**
 * The frame of every screen. Scrolling content gets the page margin and a gap between children.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Fixed above the content, within the page margin.
 * @param {import('react').ReactNode} [props.footer] A `ScreenFooter`; stays above the keyboard.
 * @param {import('react').ReactNode} [props.floatingButton]
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.scroll] Pass false when the content is a `PagedList`.
 * @param {import('react').Ref<import('react-native').ScrollView>} [props.scrollRef]
 */
export function Screen({
  header,
  footer,
  floatingButton,
  onRefresh,
  scroll = true,
  scrollRef,
  children,
}) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  // Without a footer, the button that follows the focused field must clear the keyboard.
  const actionHeight = footer ? measuredFooterHeight : CONTROL_HEIGHT + spacing.md;
  const bottomInset = footer ? 0 : insets.bottom;
  const paddingBottom = spacing.xxxl + bottomInset + (floatingButton ? CONTROL_HEIGHT : 0);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={actionHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh ? <PullToRefresh onRefresh={onRefresh} /> : undefined}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fill]}>{children}</View>
      )}
      {floatingButton}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs },
});
