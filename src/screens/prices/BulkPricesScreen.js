import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { InfoCircleIcon } from '../../assets/icons';
import {
  Button,
  CardList,
  ListSkeleton,
  Notice,
  RefreshErrorNotice,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
  showToast,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAction,
  useAppStore,
  useDebouncedValue,
  useQuery,
} from '../../hooks';
import { FirstItemPrompt } from '../items/FirstItemPrompt';
import { useHasNoItems } from '../items/useHasNoItems';
import { PriceAdjustmentCard } from './PriceAdjustmentCard';
import { PriceChangeHistory } from './PriceChangeHistory';
import { PriceLineRow } from './PriceLineRow';
import { SelectionCard } from './SelectionCard';

export const BulkPricesScreen = observer(function BulkPricesScreen({
  navigation,
}) {
  const { t } = useTranslation();

  return useHasNoItems() ? (
    <ScreenContainer title={t('prices.title')}>
      <ScrollContent>
        <FirstItemPrompt />
      </ScrollContent>
    </ScreenContainer>
  ) : (
    <BulkPriceEditor navigation={navigation} />
  );
});

const BulkPriceEditor = observer(function BulkPriceEditor({ navigation }) {
  const { t } = useTranslation();
  const { prices } = useAppStore();
  // One id per visit: after a lost response, a second tap cannot raise the new prices again.
  const [clientId] = useState(() => generateUuid());
  // Null, `{ categoryId }` or `{ itemIds }`.
  const [selection, setSelection] = useState(null);
  const [adjustment, setAdjustment] = useState({
    changeType: 'percent',
    changeValue: '0',
  });

  const confirmation = useAction(async lines => {
    const change = await prices.confirmPreview({ clientId, lines });
    showToast(t('prices.updatedCount', { count: change.itemCount }));
    navigation.replace(ROUTES.PRICE_CHANGE, { priceChangeId: change.id });
  });

  const requestedAdjustment = useDebouncedValue(adjustment);
  const request = { ...selection, ...requestedAdjustment };
  const preview = useQuery(prices.preview, request, {
    // Only a failed confirmation needs a new preview.
    isEnabled: selection !== null && !confirmation.isRunning,
    keepsPreviousResult: selection !== null,
  });
  const isCurrent =
    adjustment === requestedAdjustment &&
    !prices.preview.getResult(request).isPending;
  const isRefused = preview.error?.status === 422;
  const lines = (!isRefused && preview.data?.lines) || [];
  const changedLines = lines.filter(line => line.newPrice !== line.oldPrice);
  const belowCostCount = lines.filter(line => line.isBelowCost).length;

  return (
    <ScreenContainer
      title={t('prices.title')}
      isBusy={confirmation.isRunning}
      footer={
        <Button
          title={t('prices.updateCount', { count: changedLines.length })}
          isBusy={confirmation.isRunning}
          isDisabled={!isCurrent || changedLines.length === 0}
          requiresConnection
          onPress={() => confirmation.run(changedLines)}
        />
      }
    >
      <CardList
        records={lines}
        getKey={line => line.itemId}
        header={
          <>
            <SelectionCard
              selection={selection}
              previewedItemIds={preview.data?.lines.map(line => line.itemId)}
              onChange={setSelection}
            />
            <PriceAdjustmentCard
              adjustment={adjustment}
              onChange={setAdjustment}
            />
            {belowCostCount > 0 && (
              <Notice
                message={t('prices.belowCostCount', { count: belowCostCount })}
              />
            )}
            {lines.length > 0 && (
              <>
                <RefreshErrorNotice result={preview} />
                <SectionHeader title={t('prices.preview')} />
              </>
            )}
            {selection && lines.length === 0 && (
              <PreviewStatus preview={preview} isRefused={isRefused} />
            )}
            {!selection && <PriceChangeHistory />}
          </>
        }
        renderRow={line => <PriceLineRow line={line} />}
      />
    </ScreenContainer>
  );
});

/** Says why a preview has no lines. */
function PreviewStatus({ preview, isRefused }) {
  const { t } = useTranslation();
  if (isRefused) {
    const { fields, userMessage } = preview.error;
    return (
      <Notice tone="danger" message={Object.values(fields)[0] ?? userMessage} />
    );
  }
  // Under the two cards, a small phone has no room for a full error state.
  if (preview.error) {
    return preview.error.isUnreachable ? (
      <Notice message={t('prices.previewOffline')} />
    ) : (
      <Notice
        tone="danger"
        message={t('prices.previewFailed')}
        onPress={preview.load}
      />
    );
  }
  return preview.data ? (
    <Notice tone="blue" icon={InfoCircleIcon} message={t('prices.noItems')} />
  ) : (
    <ListSkeleton />
  );
}
