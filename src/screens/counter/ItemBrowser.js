import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  NoResults,
  ScrollContent,
  SearchField,
  showErrorToast,
  Toolbar,
} from '../../components';
import { MAX_CART_LINE_COUNT } from '../../constants/limits';
import { useAppStore, useDisclosure } from '../../hooks';
import { AddWeightSheet } from './AddWeightSheet';
import { ItemGrid } from './ItemGrid';

const BARCODE_PATTERN = /^\d{8,}$/;

/** The counter's search, categories and grid of items. */
export const ItemBrowser = observer(function ItemBrowser() {
  const { t } = useTranslation();
  const { cart, catalog } = useAppStore();
  const { itemIndex, usedCategories } = catalog;
  const [search, setSearch] = useState('');
  const [chosenCategoryId, setChosenCategoryId] = useState(null);
  const weightSheet = useDisclosure();

  const searchText = search.trim();
  const category = usedCategories.find(({ id }) => id === chosenCategoryId);
  const items = useMemo(
    () =>
      searchText
        ? itemIndex.searchItems(searchText)
        : itemIndex.listItems(category?.id),
    [itemIndex, searchText, category?.id],
  );

  function selectItem(item) {
    setSearch('');
    if (cart.isFull) {
      showErrorToast(t('counter.cartFull', { limit: MAX_CART_LINE_COUNT }));
    } else if (item.unit === 'kg') {
      weightSheet.openWith(item);
    } else {
      cart.addUnit(item);
    }
  }

  // A keyboard scanner types faster than state updates, so the text comes from the event.
  function submitSearch({ nativeEvent }) {
    const code = nativeEvent.text.trim();
    const item = itemIndex.findByCode(code);
    if (item) {
      selectItem(item);
    } else if (BARCODE_PATTERN.test(code)) {
      setSearch('');
      showErrorToast(t('counter.unknownBarcode', { code }));
    }
  }

  function selectCategory(categoryId) {
    setSearch('');
    setChosenCategoryId(categoryId);
  }

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('counter.searchPlaceholder')}
          value={search}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={setSearch}
          onSubmitEditing={submitSearch}
        />
        <ChipRow>
          <Chip
            title={t('common.all')}
            isSelected={Boolean(searchText) || !category}
            onPress={() => selectCategory(null)}
          />
          {usedCategories.map(({ id, name }) => (
            <Chip
              key={id}
              title={name ?? t('counter.topSellers')}
              isSelected={!searchText && id === category?.id}
              onPress={() => selectCategory(id)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      {items.length > 0 ? (
        <ItemGrid
          items={items}
          scrollResetKey={searchText || category?.id}
          onSelect={selectItem}
          onRefresh={catalog.load}
        />
      ) : (
        <ScrollContent>
          <NoResults onClear={() => setSearch('')} />
        </ScrollContent>
      )}
      {weightSheet.isOpen && (
        <AddWeightSheet item={weightSheet.value} onClose={weightSheet.close} />
      )}
    </>
  );
});
