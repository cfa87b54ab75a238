import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StopIcon, TickSquareIcon } from '../../assets/icons';
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  Divider,
  Icon,
  ListRow,
  NoResults,
  QueryView,
  SearchField,
  SectionHeader,
} from '../../components';
import { useAppStore, usePriceText, useQuery } from '../../hooks';
import { createItemIndex } from '../../utils/itemIndex';

/** Chooses any number of active items. `onConfirm` gets their ids. */
export const ItemSelectionSheet = observer(function ItemSelectionSheet({
  initialItemIds,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { items, labels } = useAppStore();
  const result = useQuery(labels.activeItems);
  const categories = useQuery(items.categories);
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialItemIds));

  function confirmSelection() {
    onClose();
    onConfirm([...selectedIds]);
  }

  return (
    <BottomSheet
      title={t('labels.chooseItems')}
      subtitle={t('labels.selectedCount', { count: selectedIds.size })}
      footer={<Button title={t('common.done')} onPress={confirmSelection} />}
      isTall
      onClose={onClose}
    >
      <QueryView result={result}>
        {activeItems => (
          <ItemChecklist
            items={activeItems}
            categories={categories.data ?? []}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )}
      </QueryView>
    </BottomSheet>
  );
});

function ItemChecklist({ items, categories, selectedIds, onChange }) {
  const { t } = useTranslation();
  const { formatPriceAndPlu } = usePriceText();
  const [filter, setFilter] = useState({});
  const { search = '', categoryId } = filter;
  const itemIndex = useMemo(() => createItemIndex(items), [items]);
  const searchText = search.trim();
  const shownItems = searchText
    ? itemIndex.searchItems(searchText)
    : itemIndex.listItems(categoryId);
  const areAllSelected = shownItems.every(item => selectedIds.has(item.id));

  function setSelected(changedItems, isSelected) {
    onChange(itemIds => {
      const nextIds = new Set(itemIds);
      changedItems.forEach(({ id }) =>
        isSelected ? nextIds.add(id) : nextIds.delete(id),
      );
      return nextIds;
    });
  }

  function renderItem({ item }) {
    const isSelected = selectedIds.has(item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={item.name}
        subtitle={formatPriceAndPlu(item)}
        leading={
          isSelected ? (
            <Icon
              icon={TickSquareIcon}
              color="primary"
              size={26}
              variant="Bold"
            />
          ) : (
            <Icon icon={StopIcon} color="muted" size={26} />
          )
        }
        onPress={() => setSelected([item], !isSelected)}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('items.searchPlaceholder')}
        value={search}
        onChangeText={text => setFilter({ search: text })}
      />
      <ChipRow>
        <Chip
          title={t('common.all')}
          isSelected={!categoryId}
          onPress={() => setFilter({})}
        />
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={id === categoryId}
            onPress={() => setFilter({ categoryId: id })}
          />
        ))}
      </ChipRow>
      {shownItems.length > 0 && (
        <SectionHeader
          title={t('common.itemCount', { count: shownItems.length })}
          actionTitle={
            areAllSelected ? t('labels.selectNone') : t('labels.selectAll')
          }
          onAction={() => setSelected(shownItems, !areAllSelected)}
        />
      )}
      <FlashList
        key={categoryId ?? searchText}
        data={shownItems}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResults onClear={() => setFilter({})} />}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
