import { useRefreshControl } from '../../hooks';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_SCROLL_POSITION } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { ItemCard } from './ItemCard';

const CELL_PADDING = 5;

/** The grid returns to its top whenever `scrollResetKey` changes. */
export function ItemGrid({ items, scrollResetKey, onSelect, onRefresh }) {
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={2}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ItemCard item={item} onPress={() => onSelect(item)} />
        </View>
      )}
      keyExtractor={item => item.id}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: spacing.sm,
  },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
