import { useTranslation } from 'react-i18next';

import { Button, QuantitySheet, Row } from '../../../components';
import { useAction, useAppStore } from '../../../hooks';
import { STOCK_DIGIT_LIMITS } from '../../../utils/quantity';

/** Takes an item's counted quantity. A first entry leads on with `onNext`; a correction closes. */
export function CountLineSheet({ stockCountId, line, onNext, onClose }) {
  const { t } = useTranslation();
  const { stockCounts } = useAppStore();
  const lineKey = { stockCountId, itemId: line.itemId };
  const isCounted = line.quantity !== null;
  const finishEntry = isCounted ? onClose : onNext;
  const saving = useAction(async quantity => {
    // Saving an unchanged quantity would move `countedAt` past the sales made since.
    if (quantity !== line.quantity) {
      await stockCounts.setLine({ ...lineKey, quantity });
    }
    finishEntry();
  });
  const clearing = useAction(async () => {
    await stockCounts.deleteLine(lineKey);
    onClose();
  });
  const savingZero = useAction(async () => {
    await stockCounts.setLine({ ...lineKey, quantity: '0' });
    onNext();
  });

  // The next item's sheet has Skip where Save was, so a double tap never counts it as zero.
  function renderFooter({ quantity, isEmpty }) {
    return (
      <Row align="stretch">
        <Button
          title={isCounted ? t('counts.clearLine') : t('counts.noneLeft')}
          variant="secondary"
          flex={1}
          isBusy={clearing.isRunning || savingZero.isRunning}
          requiresConnection
          onPress={isCounted ? clearing.run : savingZero.run}
        />
        <Button
          title={isEmpty && !isCounted ? t('counts.skip') : t('common.save')}
          flex={1}
          isBusy={saving.isRunning}
          requiresConnection
          onPress={isEmpty && !isCounted ? onNext : () => saving.run(quantity)}
        />
      </Row>
    );
  }

  return (
    <QuantitySheet
      title={line.name}
      subtitle={t('counts.linePrompt')}
      unit={line.unit}
      digitLimits={STOCK_DIGIT_LIMITS}
      initialQuantity={line.quantity ?? '0'}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
}
