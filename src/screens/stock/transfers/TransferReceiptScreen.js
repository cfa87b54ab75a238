import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  FormScreen,
  PendingFormScreen,
  showToast,
} from '../../../components';
import { useAppForm, useAppStore, useQuery } from '../../../hooks';
import { calculateShortfall, parseQuantityLines } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import { LineQuantityField } from '../QuantityField';
import { useStockText } from '../useStockText';

export const TransferReceiptScreen = observer(function TransferReceiptScreen({
  navigation,
  route,
}) {
  const { t } = useTranslation();
  const { transfers } = useAppStore();
  const result = useQuery(transfers.detail, route.params.transferId);

  return result.data ? (
    <ReceiptForm transfer={result.data} onDone={navigation.goBack} />
  ) : (
    <PendingFormScreen title={t('transfers.receive')} result={result} />
  );
});

const ReceiptForm = observer(function ReceiptForm({ transfer, onDone }) {
  const { t } = useTranslation();
  const { formatQuantityInput, formatStock } = useStockText();
  const { profile, transfers } = useAppStore();
  const form = useAppForm({
    defaultValues: {
      lines: transfer.lines.map(({ itemId, quantity }) => ({
        itemId,
        quantity: formatQuantityInput(quantity),
      })),
    },
    async onSubmit({ lines }) {
      await transfers.receiveTransfer(transfer.id, {
        lines: parseQuantityLines(lines),
      });
      showToast(t('transfers.received'));
      onDone();
    },
  });
  const typedLines = form.watch('lines');

  function describeLine({ quantity, unit }, index) {
    const shortfall = calculateShortfall(quantity, typedLines[index].quantity);
    return joinDetails(
      t('transfers.sentQuantity', { quantity: formatStock(quantity, unit) }),
      shortfall &&
        t('transfers.shortfall', { quantity: formatStock(shortfall, unit) }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('transfers.receive')}
      subtitle={profile.getStoreName(transfer.toStoreId)}
      submitTitle={t('transfers.confirmReceipt')}
    >
      <AppText color="muted">{t('transfers.receiptHelp')}</AppText>
      <Card gap="lg">
        {transfer.lines.map((line, index) => (
          <LineQuantityField
            key={line.itemId}
            form={form}
            lines={transfer.lines}
            index={index}
            hint={describeLine(line, index)}
          />
        ))}
      </Card>
    </FormScreen>
  );
});
