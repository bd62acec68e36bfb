import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { PAGE_MARGIN } from '../../theme';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { MediaButton } from './MediaButton';
import { MediaScreen } from './MediaScreen';

/**
 * A full-screen pager whose controls toggle on tap. Render it as a route, so sheets open above it.
 * @param {object} props
 * @param {{id: string}[]} props.items At least one.
 * @param {string} [props.initialId]
 * @param {(item: object, pageProps: object) => import('react').ReactNode} props.renderPage
 *   `pageProps` has `size`, `isActive`, `isZoomed`, `onZoomChange`, `onTap`, `areControlsVisible`
 *   and `footerHeight`.
 * @param {(item: object) => import('react').ReactNode} props.renderHeader
 * @param {(item: object) => import('react').ReactNode} [props.renderCaption]
 */
export function MediaViewer({ items, initialId, renderPage, renderHeader, renderCaption }) {
  const colors = useThemeColors();
  const listRef = useRef(null);
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [initialIndex] = useState(
    Math.max(
      0,
      items.findIndex(({ id }) => id === initialId),
    ),
  );
  const [scrollIndex, setScrollIndex] = useState(initialIndex);
  const [zoomedById, setZoomedById] = useState({});
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [footerHeight, setFooterHeight] = useState(0);
  // Overscroll and deleting the last item both put the scroll position out of range.
  const index = Math.max(0, Math.min(scrollIndex, items.length - 1));
  const activeItem = items[index];
  const barStyle = [styles.bar, { backgroundColor: colors.mediaScrim }];

  function renderItem({ item }) {
    return renderPage(item, {
      size: { width, height },
      isActive: item === activeItem,
      areControlsVisible,
      footerHeight,
      isZoomed: Boolean(zoomedById[item.id]),
      onZoomChange: (isZoomed) => setZoomedById((state) => ({ ...state, [item.id]: isZoomed })),
      onTap: () => setAreControlsVisible((isVisible) => !isVisible),
    });
  }

  return (
    <MediaScreen>
      <FlatList
        ref={listRef}
        horizontal
        tabIndex={0}
        pagingEnabled
        data={items}
        renderItem={renderItem}
        getItemLayout={(_items, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        scrollEnabled={!zoomedById[activeItem.id]}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setScrollIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {areControlsVisible ? (
        <>
          <View style={[barStyle, styles.header]}>{renderHeader(activeItem)}</View>
          <Column
            gap="md"
            style={[barStyle, styles.footer]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {renderCaption?.(activeItem)}
            <PageControls
              index={index}
              count={items.length}
              onChange={(nextIndex) => listRef.current.scrollToIndex({ index: nextIndex })}
            />
          </Column>
        </>
      ) : null}
    </MediaScreen>
  );
}

function PageControls({ index, count, onChange }) {
  return (
    <Row>
      <MediaButton
        icon="chevron-back"
        label="Previous"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Typography flex variant="bodyStrong" color="onNavy" align="center">
        {`${index + 1} of ${count}`}
      </Typography>
      <MediaButton
        icon="chevron-forward"
        label="Next"
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0 },
  header: { top: 0 },
  footer: { bottom: 0, padding: PAGE_MARGIN },
});
