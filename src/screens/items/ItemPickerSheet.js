import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Divider,
  ListRow,
  NoResults,
  QueryView,
} from '../../components';
import { FREE_SCROLL_POSITION } from '../../constants/layout';
import {
  useAppStore,
  useDebouncedValue,
  useFormatter,
  usePriceText,
  useQuery,
} from '../../hooks';
import { ItemLookupField } from '../scanning/ItemLookupField';

/**
 * Finds an active item for a document line. `onSelect` gets the owner's view of it, with `cost`
 * and the `stockQuantity` of `storeId`. The caller closes the sheet, so it can stay open for the
 * next line.
 */
export const ItemPickerSheet = observer(function ItemPickerSheet({
  title,
  subtitle,
  storeId,
  footer,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { formatPriceAndPlu } = usePriceText();
  const { items } = useAppStore();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const result = useQuery(
    items.list,
    { storeId, search },
    { keepsPreviousResult: true },
  );

  function selectItem(item) {
    setTypedSearch('');
    onSelect(item);
  }

  return (
    <BottomSheet
      title={title ?? t('items.chooseItem')}
      subtitle={subtitle}
      footer={footer}
      isTall
      onClose={onClose}
    >
      <ItemLookupField
        storeId={storeId}
        value={typedSearch}
        onChangeText={setTypedSearch}
        onSelect={selectItem}
        onNavigate={onClose}
      />
      <QueryView result={result}>
        {({ results }) => (
          <FlashList
            data={results}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={formatPriceAndPlu(item)}
                value={formatQuantity(item.stockQuantity, item.unit)}
                valueColor="muted"
                onPress={() => selectItem(item)}
              />
            )}
            keyExtractor={item => item.id}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <NoResults onClear={() => setTypedSearch('')} />
            }
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={FREE_SCROLL_POSITION}
            onEndReached={result.loadMore}
          />
        )}
      </QueryView>
    </BottomSheet>
  );
});
