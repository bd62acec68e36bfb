import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, PAGE_MARGIN, radius, shadows, spacing } from '../../theme';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { Column } from './Column';
import { PullToRefresh } from './PullToRefresh';
import { QueryView } from './QueryView';
import { SkeletonList } from './SkeletonList';

// FlashList anchors the first visible row by default, which hides rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

/**
 * The list of an infinite query, inside `<Screen scroll={false}>`. Other props go to `FlashList`.
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/usePagedQuery').usePagedQuery>} props.query
 * @param {{id: string}[]} props.items The rows of all loaded pages.
 * @param {import('@shopify/flash-list').ListRenderItem<any>} props.renderItem
 * @param {import('react').ReactNode} [props.header] Scrolls with the rows.
 * @param {import('react').ReactNode} props.empty
 * @param {import('react').ReactNode} [props.skeleton]
 */
export function PagedList({ ref, query, items, header, empty, skeleton, ...listProps }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  const floatingButtonClearance = insets.bottom + CONTROL_HEIGHT + spacing.xxxl;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function showLatestRows() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    query.truncatePages();
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemId}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        ListFooterComponentStyle={styles.footer}
        onStartReached={query.truncatePages}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: floatingButtonClearance,
        }}
        {...listProps}
      />
      {query.isOutdated ? (
        <ActionButton
          compact
          icon="arrow-up"
          label="Show latest"
          onPress={showLatestRows}
          style={styles.latestButton}
        />
      ) : null}
    </View>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <SkeletonList count={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="danger"
      title="Couldn’t load more"
      actionLabel="Retry"
      onAction={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -PAGE_MARGIN },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  latestButton: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radius.round,
    ...shadows.floating,
  },
  separator: { height: spacing.md },
});
