import { useTranslation } from 'react-i18next';

import { Button, QuantitySheet, Row } from '../../../components';
import { useAction, useAppStore } from '../../../hooks';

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

  return (
    <QuantitySheet
      title={line.name}
      unit={line.unit}
      initialQuantity={line.quantity ?? '0'}
      renderFooter={({ quantity, isEmpty }) => (
        <Row align="stretch">
          {isCounted ? (
            <Button
              title={t('counts.clearLine')}
              variant="secondary"
              flex={1}
              isBusy={clearing.isRunning}
              requiresConnection
              onPress={clearing.run}
            />
          ) : (
            <Button
              title={t('counts.skip')}
              variant="secondary"
              flex={1}
              onPress={onNext}
            />
          )}
          <Button
            title={isEmpty ? t('counts.noneLeft') : t('common.save')}
            flex={1.5}
            isBusy={saving.isRunning}
            requiresConnection
            onPress={() => saving.run(quantity)}
          />
        </Row>
      )}
      onClose={onClose}
    />
  );
}
