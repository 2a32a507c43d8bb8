import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

const BOTTOM_PADDING = 12;

interface SheetContentProps {
  isOpen: boolean;
  isScrollable: boolean;
  title?: string;
  children: ReactNode;
}

/** Skips renders while closing, so the caller can clear the sheet's data in `onClose`. */
export const SheetContent = memo(
  function SheetContent({ isScrollable, title, children }: SheetContentProps) {
    const paddingBottom = useSafeAreaInsets().bottom + BOTTOM_PADDING;
    const content = (
      <>
        {title ? (
          <Text role="heading" variant="headline" className="px-6 pb-2 text-center">
            {title}
          </Text>
        ) : null}
        {children}
      </>
    );

    if (!isScrollable) {
      return (
        <View className="flex-1" style={{ paddingBottom }}>
          {content}
        </View>
      );
    }
    return (
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        {content}
      </BottomSheetScrollView>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);
