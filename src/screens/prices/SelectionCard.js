import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../../assets/icons';
import {
  Button,
  ListCard,
  ListRow,
  OptionSheet,
  RefreshErrorNotice,
} from '../../components';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { ItemSelectionSheet } from '../items/ItemSelectionSheet';

/** Chooses `{ categoryId }`, `{ itemIds }` or null as the items to reprice. */
export const SelectionCard = observer(function SelectionCard({
  selection,
  previewedItemIds,
  onChange,
}) {
  const { t } = useTranslation();
  const { items } = useAppStore();
  const categories = useQuery(items.categories);
  const categorySheet = useDisclosure();
  const itemSheet = useDisclosure();
  const category = categories.data?.find(
    ({ id }) => id === selection?.categoryId,
  );
  const itemIds = selection && (selection.itemIds ?? previewedItemIds);
  const helpText = selection
    ? t('prices.wholeCategory')
    : t('prices.selectionHelp');

  function openItemSheet() {
    categorySheet.close();
    itemSheet.open();
  }

  return (
    <>
      <RefreshErrorNotice result={categories} />
      <ListCard>
        <ListRow
          icon={CategoryIcon}
          title={
            selection
              ? (category?.name ?? t('prices.yourSelection'))
              : t('labels.chooseItems')
          }
          subtitle={
            itemIds
              ? t('labels.selectedCount', { count: itemIds.length })
              : helpText
          }
          hasChevron
          onPress={selection?.itemIds ? itemSheet.open : categorySheet.open}
        />
      </ListCard>
      {categorySheet.isOpen && (
        <OptionSheet
          title={t('prices.chooseCategory')}
          options={buildOptions(categories.data ?? [])}
          value={selection?.categoryId}
          footer={
            <Button
              title={t('prices.pickItems')}
              variant="secondary"
              onPress={openItemSheet}
            />
          }
          onSelect={categoryId => onChange({ categoryId })}
          onClose={categorySheet.close}
        />
      )}
      {itemSheet.isOpen && (
        <ItemSelectionSheet
          initialItemIds={itemIds}
          onConfirm={chosenIds =>
            onChange(chosenIds.length > 0 ? { itemIds: chosenIds } : null)
          }
          onClose={itemSheet.close}
        />
      )}
    </>
  );
});
