import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, BarcodeIcon } from '../../assets/icons';
import {
  Button,
  CardList,
  CountStepper,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  RefreshErrorNotice,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { MAX_LABEL_COPY_COUNT } from '../../constants/print';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  usePriceText,
  useQuery,
} from '../../hooks';
import { FirstItemPrompt } from '../items/FirstItemPrompt';
import { ItemSelectionSheet } from '../items/ItemSelectionSheet';
import { CopyCountSheet } from './CopyCountSheet';

export const LabelsScreen = observer(function LabelsScreen({
  navigation,
  route,
}) {
  const initialItemIds = route.params?.itemIds;
  const { t } = useTranslation();
  const { labels } = useAppStore();
  const result = useQuery(labels.activeItems);
  const selectionSheet = useDisclosure();
  const copyCountSheet = useDisclosure();
  const entries = labels.listEntries(result.data);
  const itemIds = entries.map(entry => entry.item.id);
  const labelCount = entries.reduce((sum, entry) => sum + entry.copyCount, 0);

  useLayoutEffect(() => {
    if (initialItemIds) {
      labels.chooseItems(initialItemIds);
    }
  }, [labels, initialItemIds]);

  return (
    <ScreenContainer
      title={t('labels.title')}
      actions={
        labelCount > 0 && (
          <IconButton
            icon={AddIcon}
            label={t('labels.chooseItems')}
            onPress={selectionSheet.open}
          />
        )
      }
      footer={
        labelCount > 0 && (
          <Button
            title={t('labels.previewCount', { count: labelCount })}
            onPress={() => navigation.navigate(ROUTES.LABEL_PREVIEW)}
          />
        )
      }
    >
      {labelCount > 0 ? (
        <CardList
          records={entries}
          getKey={entry => entry.item.id}
          header={
            <>
              <RefreshErrorNotice result={result} />
              <SectionHeader
                title={t('common.itemCount', { count: entries.length })}
                actionTitle={t('labels.setAllCopies')}
                onAction={copyCountSheet.open}
              />
            </>
          }
          renderRow={entry => (
            <LabelEntryRow
              {...entry}
              onChange={count => labels.setCopyCount([entry.item.id], count)}
            />
          )}
          onRefresh={result.load}
        />
      ) : (
        <ScrollContent onRefresh={result.load}>
          <QueryView result={result}>
            {items =>
              items.length === 0 ? (
                <FirstItemPrompt />
              ) : (
                <EmptyState
                  icon={BarcodeIcon}
                  title={t('labels.empty')}
                  message={t('labels.emptyHelp')}
                >
                  <Button
                    title={t('labels.chooseItems')}
                    onPress={selectionSheet.open}
                  />
                </EmptyState>
              )
            }
          </QueryView>
        </ScrollContent>
      )}
      {selectionSheet.isOpen && (
        <ItemSelectionSheet
          initialItemIds={itemIds}
          onConfirm={labels.chooseItems}
          onClose={selectionSheet.close}
        />
      )}
      {copyCountSheet.isOpen && (
        <CopyCountSheet
          onConfirm={count => labels.setCopyCount(itemIds, count)}
          onClose={copyCountSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function LabelEntryRow({ item, copyCount, onChange }) {
  const { t } = useTranslation();
  const { formatUnitPrice } = usePriceText();
  const { name } = item;
  return (
    <ListRow
      title={name}
      subtitle={formatUnitPrice(item)}
      trailing={
        <CountStepper
          label={t('labels.copiesOf', { name })}
          decrementLabel={t('labels.fewerCopiesOf', { name })}
          incrementLabel={t('labels.moreCopiesOf', { name })}
          value={copyCount}
          max={MAX_LABEL_COPY_COUNT}
          isRemovable
          onChange={onChange}
        />
      }
    />
  );
}
