import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DIVIDER_WIDTH } from './card';
import { Column } from './layout';
import { useBottomInset } from './screen';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { useRefreshControl } from './use-refresh-control';

export interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Splits the list into one card for each run of items with the same key. */
  getSectionKey?: (item: Item) => string;
  renderSectionHeader?: (sectionKey: string) => ReactNode;
  header?: ReactNode;
  emptyState: ReactElement;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list whose rows look like a `RowGroup`. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  getSectionKey,
  renderSectionHeader,
  header,
  emptyState,
  onEndReached,
  onRefresh,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  function getSectionKeyAt(index: number): string | undefined {
    const item = items[index];
    return item && (getSectionKey?.(item) ?? '');
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionKey = getSectionKeyAt(index) ?? '';
    const isFirst = getSectionKeyAt(index - 1) !== sectionKey;
    const isLast = getSectionKeyAt(index + 1) !== sectionKey;
    return (
      <>
        {isFirst && renderSectionHeader?.(sectionKey)}
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
          <View style={isFirst && styles.firstRow}>{renderRow(item)}</View>
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // By default, a row inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg + bottomInset,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: spacing.md },
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.sm,
  },
  firstRow: { marginTop: -DIVIDER_WIDTH },
}));
