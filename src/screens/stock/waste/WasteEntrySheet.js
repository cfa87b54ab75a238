import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import {
  Button,
  ChoiceField,
  FormSheet,
  QuantitySheet,
  showToast,
  TextField,
} from '../../../components';
import {
  useAppForm,
  useAppStore,
  useFormatter,
  usePriceText,
} from '../../../hooks';
import { parseOptionalText } from '../../../utils/decimalInput';
import { calculateLineTotal } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useStockText } from '../useStockText';

const REASONS = ['spoiled', 'trim', 'expired', 'other'];

/** Records waste of `item` in two steps: the quantity on the keypad, then the reason. */
export const WasteEntrySheet = observer(function WasteEntrySheet({
  item,
  storeId,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatUnitPrice } = usePriceText();
  const { profile } = useAppStore();
  const [entry, setEntry] = useState({ quantity: '0', isConfirmed: false });
  // The id outlives the second step, so going back after a lost response cannot record twice.
  const [clientId] = useState(() => generateUuid());

  if (entry.isConfirmed) {
    return (
      <WasteReasonSheet
        clientId={clientId}
        item={item}
        storeId={storeId}
        quantity={entry.quantity}
        onSaved={onClose}
        onClose={() => setEntry({ ...entry, isConfirmed: false })}
      />
    );
  }
  return (
    <QuantitySheet
      title={item.name}
      subtitle={joinDetails(
        profile.getStoreName(storeId),
        t('stock.cost', {
          cost: formatUnitPrice({ price: item.cost, unit: item.unit }),
        }),
      )}
      unit={item.unit}
      price={item.cost}
      initialQuantity={entry.quantity}
      renderFooter={({ quantity, isEmpty }) => (
        <Button
          title={t('stock.waste.next')}
          isDisabled={isEmpty}
          onPress={() => setEntry({ quantity, isConfirmed: true })}
        />
      )}
      onClose={onClose}
    />
  );
});

function WasteReasonSheet({
  clientId,
  item,
  storeId,
  quantity,
  onSaved,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatStock } = useStockText();
  const { stock } = useAppStore();
  const form = useAppForm({
    defaultValues: { reason: null, note: '' },
    async onSubmit({ reason, note }) {
      await stock.createWaste({
        clientId,
        storeId,
        itemId: item.id,
        quantity,
        reason,
        note: parseOptionalText(note),
      });
      showToast(t('stock.waste.saved'));
      onSaved();
    },
  });

  return (
    <FormSheet
      form={form}
      title={item.name}
      subtitle={joinDetails(
        formatStock(quantity, item.unit),
        t('stock.atCost', {
          value: formatMoney(calculateLineTotal(quantity, item.cost)),
        }),
      )}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="reason"
        label={t('common.reason')}
        options={REASONS.map(value => ({
          value,
          label: t(`stock.waste.reasons.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="note"
        label={t('stock.waste.note')}
        isOptional
      />
    </FormSheet>
  );
}
