import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchNormal1Icon } from '../../assets/icons';
import {
  BottomSheet,
  Button,
  Divider,
  EmptyState,
  ListRow,
  QueryView,
} from '../../components';
import { FREE_SCROLL_POSITION } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDebouncedValue,
  usePriceText,
  useQuery,
} from '../../hooks';
import { ItemLookupField } from '../scanning/ItemLookupField';
import { useStockText } from '../stock/useStockText';
import { FirstItemPrompt } from './FirstItemPrompt';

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
  const { formatStock } = useStockText();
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
                value={formatStock(item.stockQuantity, item.unit)}
                valueColor="muted"
                onPress={() => selectItem(item)}
              />
            )}
            keyExtractor={item => item.id}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              search ? (
                <NewItemPrompt search={search} onNavigate={onClose} />
              ) : (
                <FirstItemPrompt onNavigate={onClose} />
              )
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

/** Offers to create the item that `search` did not find. The document's form stays underneath. */
function NewItemPrompt({ search, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCode = /^\d+$/.test(search);

  function openItemForm() {
    onNavigate();
    navigation.navigate(ROUTES.ITEM_FORM, {
      initialValues: { name: isCode ? '' : search },
    });
  }

  return (
    <EmptyState
      icon={SearchNormal1Icon}
      title={t('common.noResults')}
      message={t('items.noMatchHelp')}
    >
      <Button
        title={t('items.newItem')}
        variant="secondary"
        requiresConnection
        onPress={openItemForm}
      />
    </EmptyState>
  );
}
