import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Edit2Icon, InfoCircleIcon } from '../../../assets/icons';
import {
  Badge,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  ScreenContainer,
  ScrollContent,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAction, useAppStore, useFormatter, useQuery } from '../../../hooks';
import { calculatePurchaseTotals } from '../../../models/purchasing/purchaseLines';
import { joinDetails } from '../../../utils/text';
import {
  CancelDocumentButton,
  CancellationNotice,
} from '../documents/DocumentCancellation';
import { describeNoteStatus } from '../documents/documentStatuses';
import { LinesHeader } from '../documents/LinesHeader';
import { PurchaseLineRow } from '../documents/PurchaseLineRow';
import { PurchaseTotalRows } from '../documents/PurchaseTotalRows';
import { CostIncreaseList } from './CostIncreaseList';

export const DeliveryNoteScreen = observer(function DeliveryNoteScreen({
  navigation,
  route,
}) {
  const { deliveryNoteId } = route.params;
  const { t } = useTranslation();
  const { purchasing } = useAppStore();
  const result = useQuery(purchasing.note, deliveryNoteId);
  const note = result.data;
  const receipt = useAction(async () => {
    await purchasing.receiveNote(deliveryNoteId);
    await result.load();
    showToast(t('purchasing.noteReceived'));
  });

  const footersByStatus = {
    draft: (
      <Button
        title={t('purchasing.markReceived')}
        isBusy={receipt.isRunning}
        requiresConnection
        onPress={receipt.run}
      />
    ),
    received: (
      <Button
        title={t('purchasing.invoiceNotes')}
        requiresConnection
        onPress={() =>
          navigation.push(ROUTES.INVOICE_FORM, { supplierId: note.supplierId })
        }
      />
    ),
    invoiced: (
      <Button
        title={t('purchasing.viewInvoice')}
        variant="secondary"
        onPress={() =>
          navigation.push(ROUTES.INVOICE, { invoiceId: note.invoiceId })
        }
      />
    ),
  };

  return (
    <ScreenContainer
      title={t('purchasing.note')}
      subtitle={note?.number}
      actions={
        note?.status === 'draft' && (
          <IconButton
            icon={Edit2Icon}
            label={t('purchasing.editNote')}
            requiresConnection
            onPress={() =>
              navigation.push(ROUTES.DELIVERY_NOTE_FORM, { deliveryNoteId })
            }
          />
        )
      }
      footer={footersByStatus[note?.status]}
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={72} rowCount={4} />}
        >
          {() => <DeliveryNoteContent note={note} />}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});

const DeliveryNoteContent = observer(function DeliveryNoteContent({ note }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { profile, purchasing } = useAppStore();
  const isDraft = note.status === 'draft';

  return (
    <>
      <CancellationNotice record={note} />
      <ListCard>
        <ListRow
          leading={<IconTile name={note.supplierName} tone="indigo" />}
          title={note.supplierName}
          subtitle={joinDetails(
            formatDate(note.date),
            profile.getStoreName(note.storeId),
          )}
          badge={<Badge {...describeNoteStatus(note, t)} />}
          onPress={() =>
            navigation.push(ROUTES.SUPPLIER_DETAIL, {
              supplierId: note.supplierId,
            })
          }
        />
      </ListCard>
      {isDraft && (
        <Notice
          tone="blue"
          icon={InfoCircleIcon}
          message={t('purchasing.draftHelp')}
        />
      )}
      {note.status !== 'cancelled' && note.costIncreases.length > 0 && (
        <CostIncreaseList increases={note.costIncreases} />
      )}
      <LinesHeader
        lineCount={note.lines.length}
        pricesExcludeTax={note.pricesExcludeTax}
      />
      <ListCard>
        {note.lines.map((line, index) => (
          <PurchaseLineRow key={index} line={line} />
        ))}
        <PurchaseTotalRows
          {...calculatePurchaseTotals(note.lines, note.pricesExcludeTax)}
        />
      </ListCard>
      {(isDraft || note.status === 'received') && (
        <CancelDocumentButton
          title={t('purchasing.cancelNote')}
          number={note.number}
          message={
            isDraft
              ? t('purchasing.cancelDraftMessage')
              : t('purchasing.cancelNoteMessage')
          }
          onCancel={body => purchasing.cancelNote(note.id, body)}
        />
      )}
    </>
  );
});
