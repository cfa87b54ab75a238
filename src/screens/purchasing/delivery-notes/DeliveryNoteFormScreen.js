import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormScreen,
  Notice,
  PendingFormScreen,
  Row,
  SelectField,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppForm, useAppStore, useQuery } from '../../../hooks';
import { buildOptions } from '../../../utils/options';
import { usePartyOptions } from '../../parties/usePartyOptions';
import { NumberAndDateFields } from '../documents/NumberAndDateFields';
import { SupplierSelectField } from '../suppliers/SupplierSelectField';
import { DeliveryLinesField } from './DeliveryLinesField';

export const DeliveryNoteFormScreen = observer(function DeliveryNoteFormScreen({
  route,
}) {
  const { deliveryNoteId, supplierId } = route.params ?? {};
  const { t } = useTranslation();
  const { purchasing } = useAppStore();
  const suppliers = useQuery(purchasing.activeSuppliers);
  const draft = useQuery(purchasing.note, deliveryNoteId, {
    isEnabled: Boolean(deliveryNoteId),
  });
  const title = deliveryNoteId
    ? t('purchasing.editNote')
    : t('purchasing.newNote');

  if (!suppliers.data || (deliveryNoteId && !draft.data)) {
    return (
      <PendingFormScreen
        title={title}
        result={suppliers.data ? draft : suppliers}
      />
    );
  }
  return (
    <DeliveryNoteForm
      title={title}
      draft={draft.data}
      suppliers={suppliers.data}
      initialSupplierId={supplierId}
    />
  );
});

const DeliveryNoteForm = observer(function DeliveryNoteForm({
  title,
  draft,
  suppliers,
  initialSupplierId,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, purchasing } = useAppStore();

  const form = useAppForm({
    defaultValues: {
      supplierId: draft?.supplierId ?? initialSupplierId ?? null,
      storeId: draft?.storeId ?? profile.currentStore.id,
      number: draft?.number ?? '',
      date: draft?.date ?? profile.getToday(),
      lines: draft?.lines ?? [],
      isReceived: false,
    },
    async onSubmit(values, { clientId }) {
      const lines = values.lines.map(({ itemId, quantity, unitCost }) => ({
        itemId,
        quantity,
        unitCost,
      }));
      if (draft) {
        await purchasing.updateNote(draft.id, { ...values, lines });
        navigation.goBack();
      } else {
        const { id } = await purchasing.createNote({
          ...values,
          lines,
          clientId,
        });
        navigation.replace(ROUTES.DELIVERY_NOTE, { deliveryNoteId: id });
      }
      showToast(
        values.isReceived
          ? t('purchasing.noteReceived')
          : t('purchasing.draftSaved'),
      );
    },
  });
  const [supplierId, storeId, date, isReceived] = form.watch([
    'supplierId',
    'storeId',
    'date',
    'isReceived',
  ]);
  const { party: supplier, options } = usePartyOptions({
    activeParties: suppliers,
    detailQuery: purchasing.supplier,
    partyId: supplierId,
  });

  const renderSubmitButton = (receivesNote, props) => (
    <Button
      flex={1}
      isBusy={form.isSubmitting && isReceived === receivesNote}
      isDisabled={form.isSubmitting && isReceived !== receivesNote}
      requiresConnection
      onPress={() => {
        form.setValue('isReceived', receivesNote);
        form.submit();
      }}
      {...props}
    />
  );

  return (
    <FormScreen
      form={form}
      title={title}
      footer={
        <>
          {form.submitError && (
            <Notice tone="danger" message={form.submitError} />
          )}
          <Row align="stretch">
            {renderSubmitButton(false, {
              title: t('purchasing.saveDraft'),
              variant: 'secondary',
            })}
            {renderSubmitButton(true, { title: t('purchasing.receive') })}
          </Row>
        </>
      }
    >
      <Card gap="lg">
        <SupplierSelectField form={form} options={options} />
        <NumberAndDateFields form={form} />
        {date > profile.getToday() && (
          <Notice message={t('purchasing.futureDate')} />
        )}
        {profile.stores.length > 1 && (
          <SelectField
            form={form}
            name="storeId"
            label={t('common.store')}
            options={buildOptions(profile.activeStores)}
          />
        )}
      </Card>
      <DeliveryLinesField form={form} supplier={supplier} storeId={storeId} />
    </FormScreen>
  );
});
