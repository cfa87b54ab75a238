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
import { ALL_ITEMS_ID } from '../../utils/itemIndex';
import { CounterEntrySheets } from '../scanning/CounterEntrySheets';
import { ScanSearchField } from '../scanning/ScanSearchField';
import { useCounterEntry } from '../scanning/useCounterEntry';
import { ItemGrid } from './ItemGrid';

/** The counter's search, scanner, categories and grid of items. */
export const ItemBrowser = observer(function ItemBrowser() {
  const { t } = useTranslation();
  const { catalog } = useAppStore();
  const { itemIndex, itemGroups } = catalog;
  const [search, setSearch] = useState('');
  const [chosenGroupId, setChosenGroupId] = useState(null);
  const searchRef = useRef(null);
  const entry = useCounterEntry({
    onCameraUnavailable: () => searchRef.current?.focus(),
  });

  const searchText = search.trim();
  const group =
    itemGroups.find(({ id }) => id === chosenGroupId) ?? itemGroups[0];
  // A search covers all items.
  const groupId = searchText ? ALL_ITEMS_ID : group.id;
  const items = useMemo(
    () =>
      searchText
        ? itemIndex.searchItems(searchText)
        : itemIndex.listItems(groupId),
    [itemIndex, searchText, groupId],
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

  function selectGroup(id) {
    setSearch('');
    setChosenGroupId(id);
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
          {itemGroups.map(({ id, name }) => (
            <Chip
              key={id}
              title={name ?? t(`counter.itemGroups.${id}`)}
              isSelected={id === groupId}
              onPress={() => selectGroup(id)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      {items.length > 0 ? (
        <ItemGrid
          items={items}
          scrollResetKey={searchText || groupId}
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
