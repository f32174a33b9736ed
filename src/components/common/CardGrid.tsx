import { Children, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_WIDTHS, SPACING } from '@/theme';

const CELL_PADDING = SPACING.md / 2;
/** Lets the last row scroll clear of the add button and the toast. */
const LIST_BOTTOM_PADDING = 96;

function useColumnCount(): number {
  const { isTablet, hasLargeText } = useWindowLayout();
  return isTablet && !hasLargeText ? 2 : 1;
}

function GridCell({ children }: { children: ReactNode }): ReactNode {
  const columnCount = useColumnCount();

  return <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{children}</View>;
}

/** A grid without virtualization, for a short list. It has two columns on a tablet. */
export function CardGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <GridCell>{child}</GridCell>
      ))}
    </View>
  );
}

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
}

/** The same grid as a virtualized, scrolling page. */
export function CardList<Item>({ items, getKey, renderItem }: CardListProps<Item>): ReactNode {
  const columnCount = useColumnCount();
  const { gutter } = useWindowLayout();
  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <GridCell>{renderItem(item)}</GridCell>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={[styles.list, { paddingHorizontal: gutter - CELL_PADDING }]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  list: { width: '100%', maxWidth: MAX_WIDTHS.page, alignSelf: 'center', paddingBottom: LIST_BOTTOM_PADDING },
});
