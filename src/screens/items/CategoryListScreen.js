import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ArrowDownIcon, ArrowUpIcon, CategoryIcon } from '../../assets/icons';
import {
  AppText,
  Button,
  Column,
  CreateCard,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAction, useAppStore, useDisclosure, useQuery } from '../../hooks';
import { CategorySheet } from './CategorySheet';

export const CategoryListScreen = observer(function CategoryListScreen() {
  const { t } = useTranslation();
  const { items } = useAppStore();
  const result = useQuery(items.categories);
  const categorySheet = useDisclosure();
  const move = useAction(items.moveCategory);

  function renderCategory(category, index, categories) {
    return (
      <Row key={category.id} gap="xs">
        <Column flex={1}>
          <ListRow
            icon={CategoryIcon}
            title={category.name}
            subtitle={t('common.itemCount', { count: category.itemCount })}
            onPress={() => categorySheet.openWith(category)}
          />
        </Column>
        <IconButton
          icon={ArrowUpIcon}
          label={t('items.moveUp', category)}
          size={20}
          isDisabled={index === 0}
          requiresConnection
          onPress={() => move.run(category.id, -1)}
        />
        <IconButton
          icon={ArrowDownIcon}
          label={t('items.moveDown', category)}
          size={20}
          isDisabled={index === categories.length - 1}
          requiresConnection
          onPress={() => move.run(category.id, 1)}
        />
      </Row>
    );
  }

  return (
    <ScreenContainer title={t('items.categories')}>
      <ScrollContent onRefresh={result.load}>
        <QueryView result={result}>
          {categories =>
            categories.length === 0 ? (
              <EmptyState
                icon={CategoryIcon}
                title={t('items.noCategories')}
                message={t('items.noCategoriesHelp')}
              >
                <Button
                  title={t('items.newCategory')}
                  requiresConnection
                  onPress={categorySheet.open}
                />
              </EmptyState>
            ) : (
              <>
                <CreateCard
                  title={t('items.newCategory')}
                  onPress={categorySheet.open}
                />
                <ListCard>{categories.map(renderCategory)}</ListCard>
                <AppText variant="caption" color="muted" align="center">
                  {t('items.categoryOrderHelp')}
                </AppText>
              </>
            )
          }
        </QueryView>
      </ScrollContent>
      {categorySheet.isOpen && (
        <CategorySheet
          category={categorySheet.value}
          onClose={categorySheet.close}
        />
      )}
    </ScreenContainer>
  );
});
