import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetContext } from '../../context/SheetContext';
import { useThemeColors } from '../../hooks/useThemeColors';
import { PAGE_MARGIN, radius, spacing } from '../../theme';
import { ActionButton } from './ActionButton';
import { Column } from './Column';
import { Typography } from './Typography';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/**
 * A modal bottom sheet. Children mount on each opening, in a portal at the root: they receive the
 * root providers, but no context of the calling screen (route params, `FormProvider`).
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose Called when the user dismisses it; must set `visible` to false.
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {boolean} [props.fullHeight] For content whose height changes, such as search results.
 * @param {boolean} [props.scroll] Pass false, with `fullHeight`, around a `BottomSheetFlatList`.
 */
export function Sheet({ visible, ...sheetProps }) {
  // One modal per opening: a BottomSheetModal ignores present() while it is being dismissed.
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

export function DiscardSheet({ visible, onKeep, onDiscard }) {
  return (
    <Sheet
      visible={visible}
      onClose={onKeep}
      title="Discard changes?"
      subtitle="What you entered here hasn’t been saved."
    >
      <Column gap="sm">
        <ActionButton label="Discard" variant="danger" onPress={onDiscard} />
        <ActionButton label="Keep editing" variant="secondary" onPress={onKeep} />
      </Column>
    </Sheet>
  );
}

function PresentedSheet({ onClose, title, subtitle, fullHeight, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    if (hasChanges) setIsConfirming(true);
    else onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      modal.dismiss();
    };
  }, []);

  function handleDismiss() {
    // The exit animation outlives this component, and the caller may have opened another sheet.
    if (isMountedRef.current) onClose();
  }

  function renderGuardedBackdrop(backdropProps) {
    // A numeric pressBehavior snaps to that index, which keeps the sheet open.
    return (
      <SheetBackdrop {...backdropProps} pressBehavior={0} onPress={() => setIsConfirming(true)} />
    );
  }

  const content = (
    <SheetContext value={setHasChanges}>
      <Column
        role="dialog"
        aria-label={title}
        gap="md"
        onAccessibilityEscape={requestClose}
        flex={!scroll}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {title ? (
          <Column gap="xs">
            <Typography variant="heading" accessibilityRole="header">
              {title}
            </Typography>
            {subtitle ? <Typography color="mutedText">{subtitle}</Typography> : null}
          </Column>
        ) : null}
        {children}
      </Column>
    </SheetContext>
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        // The default merges all content into one accessibility element on iOS.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        stackBehavior="push"
        enableDynamicSizing={!fullHeight}
        snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.xxxl}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        containerComponent={SheetContainer}
        enablePanDownToClose={!hasChanges}
        backdropComponent={hasChanges ? renderGuardedBackdrop : SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={handleDismiss}
      >
        {scroll ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        ) : (
          content
        )}
      </BottomSheetModal>
      <DiscardSheet
        visible={isConfirming}
        onKeep={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </>
  );
}

function SheetContainer({ children }) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop({ style, ...backdropProps }) {
  const colors = useThemeColors();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint="Closes this panel"
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }) {
  const colors = useThemeColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const colors = useThemeColors();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 40, height: 4, margin: 10, borderRadius: radius.round },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs },
});
