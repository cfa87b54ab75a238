import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, CategoryIcon } from '../../assets/icons';
import {
  Chip,
  ChipRow,
  Column,
  IconButton,
  NoResults,
  PagedList,
  Row,
  ScreenContainer,
  SearchField,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDebouncedValue, useQuery } from '../../hooks';
import { FirstItemPrompt } from './FirstItemPrompt';
import { ItemRow } from './ItemRow';

const ALL_ITEMS = {};
const ARCHIVED_ITEMS = { active: false };

export const ItemListScreen = observer(function ItemListScreen({ navigation }) {
  const { t } = useTranslation();
  const { items, profile } = useAppStore();
  const [typedSearch, setTypedSearch] = useState('');
  const [chosenFilter, setFilter] = useState(ALL_ITEMS);
  const search = useDebouncedValue(typedSearch.trim());

  const categories = useQuery(items.categories).data ?? [];
  const getCategoryName = categoryId =>
    categories.find(({ id }) => id === categoryId)?.name;
  const isCategoryDeleted =
    chosenFilter.categoryId && !getCategoryName(chosenFilter.categoryId);
  const filter = isCategoryDeleted ? ALL_ITEMS : chosenFilter;
  const result = useQuery(
    items.list,
    { storeId: profile.currentStore.id, search, ...filter },
    { keepsPreviousResult: true },
  );

  function clearFilters() {
    setTypedSearch('');
    setFilter(ALL_ITEMS);
  }

  const toolbar = categories.length > 0 && (
    <>
      <Row gap="sm">
        <Column flex={1}>
          <SearchField
            placeholder={t('items.searchPlaceholder')}
            value={typedSearch}
            onChangeText={setTypedSearch}
          />
        </Column>
        <IconButton
          icon={CategoryIcon}
          label={t('items.categories')}
          isTinted
          onPress={() => navigation.navigate(ROUTES.CATEGORIES)}
        />
      </Row>
      <ChipRow>
        <Chip
          title={t('common.all')}
          isSelected={filter === ALL_ITEMS}
          onPress={() => setFilter(ALL_ITEMS)}
        />
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={filter.categoryId === id}
            onPress={() => setFilter({ categoryId: id })}
          />
        ))}
        <Chip
          title={t('items.archivedItems')}
          isSelected={filter === ARCHIVED_ITEMS}
          onPress={() => setFilter(ARCHIVED_ITEMS)}
        />
      </ChipRow>
    </>
  );

  return (
    <ScreenContainer
      title={t('items.title')}
      subtitle={profile.activeStores.length > 1 && profile.currentStore.name}
      actions={
        <IconButton
          icon={AddIcon}
          label={t('items.newItem')}
          size={28}
          requiresConnection
          onPress={() =>
            navigation.navigate(ROUTES.ITEM_FORM, {
              initialValues: { categoryId: filter.categoryId ?? null },
            })
          }
        />
      }
      toolbar={toolbar}
    >
      <PagedList
        result={result}
        getSectionTitle={item => getCategoryName(item.categoryId)}
        renderRow={item => <ItemRow item={item} />}
        emptyState={
          search || filter !== ALL_ITEMS ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <FirstItemPrompt />
          )
        }
      />
    </ScreenContainer>
  );
});
