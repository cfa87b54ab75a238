import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { FREE_SCROLL_POSITION } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Divider } from '../base/Divider';
import { KeyboardScrollView } from '../base/KeyboardScrollView';
import { Surface } from '../base/Surface';
import { SectionHeader } from '../content/SectionHeader';

/**
 * A virtualised list that looks like `ListCard`s. Consecutive records with the same
 * `getSectionTitle(record)` share a card under that title.
 */
export function CardList({
  records,
  renderRow,
  getKey = record => record.id,
  getSectionTitle = () => null,
  header,
  footer,
  onRefresh,
  onEndReached,
}) {
  const refreshControl = useRefreshControl(onRefresh);

  function renderItem({ item: record, index }) {
    const title = getSectionTitle(record);
    const isBoundary = neighbor =>
      !neighbor || getSectionTitle(neighbor) !== title;
    const isFirst = isBoundary(records[index - 1]);
    const isLast = isBoundary(records[index + 1]);
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && Boolean(title) && (
          <View style={styles.sectionTitle}>
            <SectionHeader title={title} />
          </View>
        )}
        <Surface
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider />}
          {renderRow(record)}
        </Surface>
      </View>
    );
  }

  return (
    <FlashList
      data={records}
      renderItem={renderItem}
      keyExtractor={getKey}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      refreshControl={refreshControl}
      renderScrollComponent={KeyboardScrollView}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionTitle: { paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
