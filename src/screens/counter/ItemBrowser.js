import { observer } from 'mobx-react-lite';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  NoResults,
  ScrollContent,
  Toolbar,
} from '../../components';
import { useAppStore } from '../../hooks';
import { CounterEntrySheets } from '../scanning/CounterEntrySheets';
import { ScanSearchField } from '../scanning/ScanSearchField';
import { useCounterEntry } from '../scanning/useCounterEntry';
import { ItemGrid } from './ItemGrid';

/** The counter's search, scanner, categories and grid of items. */
export const ItemBrowser = observer(function ItemBrowser() {
  const { t } = useTranslation();
  const { catalog } = useAppStore();
  const { itemIndex, usedCategories } = catalog;
  const [search, setSearch] = useState('');
  const [chosenCategoryId, setChosenCategoryId] = useState(null);
  const searchRef = useRef(null);
  const entry = useCounterEntry({
    onCameraUnavailable: () => searchRef.current?.focus(),
  });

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
    entry.enterItem(item);
  }

  // A keyboard scanner types faster than state updates, so the text comes from the event.
  function submitSearch({ nativeEvent }) {
    const text = nativeEvent.text.trim();
    if (entry.isCode(text)) {
      setSearch('');
      entry.enterCode(text);
    }
  }

  function selectCategory(categoryId) {
    setSearch('');
    setChosenCategoryId(categoryId);
  }

  return (
    <>
      <Toolbar>
        <ScanSearchField
          ref={searchRef}
          scanner={entry.scanner}
          placeholder={t('counter.searchPlaceholder')}
          value={search}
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
      <CounterEntrySheets entry={entry} />
    </>
  );
});
