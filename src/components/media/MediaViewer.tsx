import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { clampNumber } from '@/utils/numbers';

import { FullScreenModal } from './FullScreenModal';
import { ViewerFooter, ViewerHeader, type ViewerItem } from './ViewerBars';
import { ViewerPage } from './ViewerPage';

export type { ViewerItem };

const FADE_DISTANCE = 400;

interface MediaViewerProps {
  /** At least one. The viewer pages through those that it opened with, and closes if one leaves. */
  items: ViewerItem[];
  initialIndex?: number;
  /** It must unmount the viewer. */
  onClose: () => void;
}

/** The full-screen viewer for photos and videos. It is open while it is mounted. */
export function MediaViewer({ items: currentItems, initialIndex = 0, onClose }: MediaViewerProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [items] = useState(currentItems);
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const listRef = useRef<FlatList<ViewerItem>>(null);
  const dismissOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - dismissOffset.get() / FADE_DISTANCE }));

  const currentIds = new Set(currentItems.map(({ media }) => media.id));
  const hasRemovedItem = items.some(({ media }) => !currentIds.has(media.id));
  useEffect(() => {
    if (hasRemovedItem) onClose();
  }, [hasRemovedItem, onClose]);

  const item = items[index]!;
  const { width } = pageSize;
  const hasBars = item.media.kind === 'video' || !(areBarsHidden || isZoomed);

  function selectIndex(nextIndex: number) {
    setIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  function handleScroll(offset: number) {
    setIndex(clampNumber(Math.round(offset / width), 0, items.length - 1));
  }

  return (
    <FullScreenModal accessibilityLabel={t('media.viewer')} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 bg-media" />
      </Animated.View>
      <FlatList
        ref={listRef}
        data={items}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={(_, pageIndex) => String(pageIndex)}
        getItemLayout={(_, pageIndex) => ({
          index: pageIndex,
          length: width,
          offset: width * pageIndex,
        })}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        renderItem={({ item: { media }, index: pageIndex }) => (
          <ViewerPage
            media={media}
            pageSize={pageSize}
            barHeights={{ top: headerHeight, bottom: footerHeight }}
            isActive={pageIndex === index}
            isInitial={pageIndex === initialIndex}
            dismissOffset={dismissOffset}
            onZoomChange={setIsZoomed}
            onTap={() => setAreBarsHidden(!areBarsHidden)}
            onDismiss={onClose}
          />
        )}
      />
      {hasBars && (
        <Animated.View
          pointerEvents="box-none"
          style={[StyleSheet.absoluteFill, { justifyContent: 'space-between' }, fadeStyle]}
        >
          <ViewerHeader
            item={item}
            onClose={onClose}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          />
          <ViewerFooter
            item={item}
            index={index}
            itemCount={items.length}
            onSelectIndex={selectIndex}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          />
        </Animated.View>
      )}
    </FullScreenModal>
  );
}
