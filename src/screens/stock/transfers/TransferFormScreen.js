import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  PendingFormScreen,
  SectionHeader,
  SelectField,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useQuery, useRecordCreation } from '../../../hooks';
import { buildOptions } from '../../../utils/options';
import { parseQuantityLines } from '../../../utils/stock';
import { QuantityLines } from '../QuantityLines';
import { useLineForm } from '../useLineForm';
import { useStockText } from '../useStockText';
import { OriginStockText } from './OriginStockText';

export const TransferFormScreen = observer(function TransferFormScreen({
  route,
}) {
  const { transferId } = route.params ?? {};
  const { t } = useTranslation();
  const { transfers } = useAppStore();
  const result = useQuery(transfers.detail, transferId, {
    isEnabled: Boolean(transferId),
  });

  if (transferId && !result.data) {
    return (
      <PendingFormScreen title={t('transfers.editTransfer')} result={result} />
    );
  }
  return <TransferForm transfer={result.data} />;
});

const TransferForm = observer(function TransferForm({ transfer }) {
  const { t } = useTranslation();
  const { formatQuantityInput } = useStockText();
  const navigation = useNavigation();
  const { profile, transfers } = useAppStore();
  const { activeStores, currentStore } = profile;
  const saveNewTransfer = useRecordCreation({
    createRecord: transfers.createTransfer,
    updateRecord: transfers.updateTransfer,
  });
  const form = useLineForm({
    defaultValues: {
      fromStoreId: transfer?.fromStoreId ?? currentStore.id,
      toStoreId:
        transfer?.toStoreId ??
        activeStores.find(store => store !== currentStore)?.id,
      lines: (transfer?.lines ?? []).map(line => ({
        ...line,
        quantity: formatQuantityInput(line.quantity),
      })),
    },
    async onSubmit(values, { clientId }) {
      const body = { ...values, lines: parseQuantityLines(values.lines) };
      if (transfer) {
        await transfers.updateTransfer(transfer.id, body);
        navigation.goBack();
      } else {
        const { id } = await saveNewTransfer({ clientId, ...body });
        navigation.replace(ROUTES.TRANSFER, { transferId: id });
      }
      showToast(t('transfers.draftSaved'));
    },
  });
  const [fromStoreId, toStoreId, typedLines] = form.watch([
    'fromStoreId',
    'toStoreId',
    'lines',
  ]);
  const storeOptions = buildOptions(activeStores);

  function swapStores() {
    form.setValue('fromStoreId', toStoreId, { shouldDirty: true });
    form.setValue('toStoreId', fromStoreId, { shouldDirty: true });
  }

  function renderStockText({ itemId }) {
    const typedLine = typedLines.find(line => line.itemId === itemId);
    return (
      <OriginStockText
        itemId={itemId}
        storeId={fromStoreId}
        typedQuantity={typedLine?.quantity ?? ''}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={
        transfer ? t('transfers.editTransfer') : t('transfers.newTransfer')
      }
      submitTitle={t('transfers.saveDraft')}
    >
      <SectionHeader
        title={t('settings.stores')}
        actionTitle={t('transfers.swapStores')}
        onAction={swapStores}
      />
      <Card gap="lg">
        <SelectField
          form={form}
          name="fromStoreId"
          label={t('transfers.origin')}
          options={storeOptions}
        />
        <SelectField
          form={form}
          name="toStoreId"
          label={t('transfers.destination')}
          options={storeOptions}
        />
      </Card>
      <SectionHeader title={t('items.title')} />
      <QuantityLines
        form={form}
        storeId={fromStoreId}
        addTitle={t('items.addItem')}
        emptyMessage={t('transfers.noLines')}
        getHint={renderStockText}
      />
    </FormScreen>
  );
});
