import { useState, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { FadeUp } from '../FadeUp';
import { Stack } from '../layout';
import { SectionTitle } from '../SectionTitle';
import { Empty, Loading, Missing, StaleNotice, usableData, type EmptyProps, type QueryLike } from '../states';
import { PageFrame, type FrameProps } from './Page';

export interface ListQuery<Item> extends QueryLike<readonly Item[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

interface ListPageProps<Item> extends FrameProps {
  /** From `usePagedQuery`, or any query whose data is an array. */
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  /** When this changes, as with a new search, the list starts from its top. */
  listKey?: string;
  keyOf: (item: Item) => string;
  /** Items in a run with the same title are grouped under it. */
  sectionOf?: (item: Item) => string;
  empty: EmptyProps;
  /** Scrolls with the list, above it. */
  top?: ReactNode;
  /** Scrolls with the list, under it. Dialogs can go here. */
  children?: ReactNode;
  /** For a screen that words its own offline notice. */
  quiet?: boolean;
  /** The rows of a table, with no gaps between them. */
  dense?: boolean;
}

const ANIMATED_ROWS = 8;

export function loadMore({ hasNextPage, isFetching, error, fetchNextPage }: ListQuery<unknown>): void {
  if (hasNextPage && !isFetching && !error) void fetchNextPage?.();
}

/** A screen that is one virtualised list, with its paging, pull to refresh and every state. */
export function ListPage<Item>(props: ListPageProps<Item>): ReactNode {
  const { query, renderItem, listKey, keyOf, sectionOf, empty, top, children, quiet, dense, ...frame } =
    props;
  const [pulled, setPulled] = useState(false);
  const items = usableData(query);

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const previous = items?.[index - 1];
    const section = sectionOf?.(item);
    const opensSection =
      section !== undefined && (previous === undefined || sectionOf?.(previous) !== section);
    const row = (
      <Stack gap="sm" style={!dense && styles.row}>
        {opensSection && <SectionTitle title={section} />}
        {renderItem(item)}
      </Stack>
    );
    return index < ANIMATED_ROWS ? <FadeUp order={index}>{row}</FadeUp> : row;
  }

  const stale = items && query.error && !quiet;
  return (
    <PageFrame {...frame}>
      {(content) => (
        <FlatList
          key={listKey}
          tabIndex={0}
          data={items}
          keyExtractor={keyOf}
          renderItem={renderRow}
          initialNumToRender={20}
          contentContainerStyle={content}
          keyboardShouldPersistTaps="handled"
          // In a browser, any scroll would take the focus from the search box.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshing={pulled}
          onRefresh={() => void refresh()}
          onEndReached={() => loadMore(query)}
          ListHeaderComponent={
            top || stale ? (
              <Stack gap="lg" style={styles.top}>
                {stale && <StaleNotice query={query} />}
                {top}
              </Stack>
            ) : null
          }
          ListEmptyComponent={items ? <Empty {...empty} /> : <Missing query={query} />}
          ListFooterComponent={
            <Stack gap="lg">
              {query.hasNextPage && query.isFetching && <Loading />}
              {children}
            </Stack>
          }
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  top: { paddingBottom: space.md },
});
