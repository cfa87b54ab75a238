import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveBoxIcon, BoxAddIcon, CategoryIcon } from '../../assets/icons';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  IconButton,
  NoResults,
  PagedList,
  Row,
  SearchField,
  Toolbar,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDebouncedValue, useQuery } from '../../hooks';
import { FirstItemPrompt } from './FirstItemPrompt';
import { ItemRow } from './ItemRow';

const ALL_ITEMS = {};
const ARCHIVED_ITEMS = { active: false };

/** The props of `CatalogTab`. The screen holds them, because a new item takes the chosen category. */
export function useCatalogFilter() {
  const { items } = useAppStore();
  const categories = useQuery(items.categories).data ?? [];
  const [filter, setFilter] = useState(ALL_ITEMS);
  const isCategoryDeleted =
    filter.categoryId && !categories.some(({ id }) => id === filter.categoryId);
  return {
    categories,
    filter: isCategoryDeleted ? ALL_ITEMS : filter,
    setFilter,
  };
}

export const CatalogTab = observer(function CatalogTab({
  categories,
  filter,
  setFilter,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useAppStore();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const params = { storeId: profile.currentStore.id, ...filter };

  function clearFilters() {
    setTypedSearch('');
    setFilter(ALL_ITEMS);
  }

  return (
    <>
      {categories.length > 0 && (
        <Toolbar>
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
        </Toolbar>
      )}
      <CatalogList
        key={JSON.stringify(params)}
        params={params}
        search={search}
        categories={categories}
        emptyState={
          search ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyCatalog filter={filter} />
          )
        }
      />
    </>
  );
});

/** Keeps its rows while `search` changes, so other `params` need another `key`. */
const CatalogList = observer(function CatalogList({
  params,
  search,
  categories,
  emptyState,
}) {
  const { items } = useAppStore();
  const result = useQuery(
    items.list,
    { ...params, search },
    { keepsPreviousResult: true },
  );

  return (
    <PagedList
      key={search}
      result={result}
      getSectionTitle={item =>
        categories.find(({ id }) => id === item.categoryId)?.name
      }
      renderRow={item => <ItemRow item={item} />}
      emptyState={emptyState}
    />
  );
});

function EmptyCatalog({ filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (filter === ALL_ITEMS) {
    return <FirstItemPrompt />;
  }
  if (filter === ARCHIVED_ITEMS) {
    return (
      <EmptyState
        icon={ArchiveBoxIcon}
        title={t('items.noArchivedItems')}
        message={t('items.noArchivedItemsHelp')}
      />
    );
  }
  return (
    <EmptyState
      icon={BoxAddIcon}
      title={t('items.emptyCategory')}
      message={t('items.emptyCategoryHelp')}
    >
      <Button
        title={t('items.addItem')}
        requiresConnection
        onPress={() =>
          navigation.navigate(ROUTES.ITEM_FORM, {
            initialValues: { categoryId: filter.categoryId },
          })
        }
      />
    </EmptyState>
  );
}
