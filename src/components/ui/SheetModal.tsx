import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenCovered } from '@/hooks/useIsScreenCovered';
import { useThemeColors, useThemeScheme } from '@/hooks/useTheme';

import { SheetContent } from './SheetContent';
import { ThemeScope } from './ThemeScope';

export const SHEET_ANIMATION_MS = 220;
// iOS ignores a modal or picker that is presented before the previous modal is gone, and Android
// shows no keyboard until the app's window has the focus again.
const MODAL_REMOVAL_MS = 80;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const TALL_SNAP_POINTS = ['80%'];
const TOP_MARGIN = 24;

export interface SheetProps {
  isOpen: boolean;
  /** Called on a backdrop tap, a swipe down and Android back. It must set `isOpen` to false. */
  onClose: () => void;
  /** Called after the sheet has left the screen, when another modal can be presented. */
  onDismiss?: () => void;
  title?: string;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
  /** `tall` has a fixed height and no scroll view, for a `BottomSheetFlatList` child. */
  variant?: 'fit' | 'tall';
  /** Set it when the content has a plain scroll view, whose drags the sheet would take on Android. */
  isHandleOnlyDrag?: boolean;
  /** Set it while `onClose` may keep the sheet open, because a swipe closes it first. */
  isSwipeDisabled?: boolean;
  children: ReactNode;
}

/** The mounted state of `Sheet`. */
export function SheetModal({
  isOpen,
  onClose,
  onDismiss,
  title,
  accessibilityLabel = title,
  variant = 'fit',
  isHandleOnlyDrag = false,
  isSwipeDisabled = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const insets = useSafeAreaInsets();
  // A link or a notification can open another screen. The content unmounts until the user returns.
  const isScreenCovered = useIsScreenCovered();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  useEffect(() => {
    Keyboard.dismiss();
    return () => void setTimeout(() => notifyDismissed(), MODAL_REMOVAL_MS);
  }, []);

  function handleClose() {
    if (isOpen) onClose();
  }

  return (
    <Modal
      visible={!isScreenCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel ?? t('common.more')}
      onRequestClose={handleClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <ThemeScope scheme={scheme}>
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={handleClose}
              className="flex-1 bg-backdrop"
            />
          </Animated.View>
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
            <View pointerEvents="box-none" style={styles.fill} onAccessibilityEscape={handleClose}>
              <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animatedIndex={animatedIndex}
                animationConfigs={ANIMATION_CONFIG}
                // Without `detached`, the container clips, and focusing a field scrolls it out of position.
                detached
                enableOverDrag={false}
                enablePanDownToClose={!isSwipeDisabled}
                enableContentPanningGesture={!isHandleOnlyDrag}
                enableDynamicSizing={variant === 'fit'}
                snapPoints={variant === 'tall' ? TALL_SNAP_POINTS : undefined}
                topInset={insets.top + TOP_MARGIN}
                backgroundComponent={null}
                handleComponent={SheetHandle}
                style={[styles.sheet, { backgroundColor: colors.surface }]}
                onClose={handleClose}
              >
                <SheetContent isOpen={isOpen} title={title} isScrollable={variant === 'fit'}>
                  {children}
                </SheetContent>
              </BottomSheet>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function SheetHandle() {
  return (
    <View className="items-center pb-3 pt-2">
      <View className="h-[5px] w-9 rounded-full bg-outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
});
