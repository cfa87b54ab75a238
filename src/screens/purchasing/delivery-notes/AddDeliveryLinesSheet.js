import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useDisclosure, useFormatter } from '../../../hooks';
import {
  buildItemLine,
  calculatePurchaseTotals,
} from '../../../models/purchasing/purchaseLines';
import { joinDetails } from '../../../utils/text';
import { ItemPickerSheet } from '../../items/ItemPickerSheet';
import { DeliveryLineSheet } from './DeliveryLineSheet';

/** The item search, which stays open under the keypad so that line follows line. */
export function AddDeliveryLinesSheet({
  storeId,
  lines,
  lastCosts,
  pricesExcludeTax,
  onAdd,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const lineSheet = useDisclosure();
  const { total } = calculatePurchaseTotals(lines, pricesExcludeTax);

  return (
    <>
      <ItemPickerSheet
        title={t('purchasing.addItems')}
        subtitle={
          lines.length > 0 &&
          joinDetails(
            t('purchasing.lineCount', { count: lines.length }),
            formatMoney(total),
            t('purchasing.lastLine', { name: lines[lines.length - 1].name }),
          )
        }
        storeId={storeId}
        footer={<Button title={t('common.done')} onPress={onClose} />}
        onSelect={item =>
          lineSheet.openWith(
            buildItemLine(item, { lastCosts, pricesExcludeTax }),
          )
        }
        onClose={onClose}
      />
      {lineSheet.isOpen && (
        <DeliveryLineSheet
          initialLine={lineSheet.value}
          pricesExcludeTax={pricesExcludeTax}
          renderFooter={({ line, isEmpty }) => (
            <Button
              title={t('common.add')}
              isDisabled={isEmpty}
              onPress={() => {
                onAdd(line);
                lineSheet.close();
              }}
            />
          )}
          onClose={lineSheet.close}
        />
      )}
    </>
  );
}
