import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { RepeatIcon, TrashIcon } from '../../../assets/icons';
import {
  Button,
  CreateCard,
  IconButton,
  ListCard,
  Notice,
  Row,
} from '../../../components';
import { useAppStore, useDisclosure, useField, useQuery } from '../../../hooks';
import {
  calculatePurchaseTotals,
  getRepeatableLines,
} from '../../../models/purchasing/purchaseLines';
import { getSign } from '../../../utils/money';
import { LinesHeader } from '../documents/LinesHeader';
import { PurchaseLineRow } from '../documents/PurchaseLineRow';
import { PurchaseTotalRows } from '../documents/PurchaseTotalRows';
import { AddDeliveryLinesSheet } from './AddDeliveryLinesSheet';
import { DeliveryLineSheet } from './DeliveryLineSheet';

/** The `lines` of the delivery note form, with their totals. */
export const DeliveryLinesField = observer(function DeliveryLinesField({
  form,
  supplier,
  storeId,
}) {
  const { t } = useTranslation();
  const { purchasing } = useAppStore();
  const { field, errorMessage } = useField({ form, name: 'lines' });
  const addSheet = useDisclosure();
  const editSheet = useDisclosure();
  const queryOptions = { isEnabled: Boolean(supplier) };
  const lastCosts = useQuery(
    purchasing.lastCosts,
    supplier?.id,
    queryOptions,
  ).data;
  const lastNote = useQuery(
    purchasing.notes,
    { supplierId: supplier?.id, isDelivered: true, limit: 1 },
    queryOptions,
  ).data?.results[0];
  const lastStoreNote = useQuery(
    purchasing.notes,
    { supplierId: supplier?.id, storeId, isDelivered: true, limit: 1 },
    queryOptions,
  ).data?.results[0];
  const lines = field.value;
  const pricesExcludeTax = supplier?.pricesExcludeTax ?? false;
  const repeatableLines = getRepeatableLines(
    lastStoreNote ?? lastNote,
    pricesExcludeTax,
  );
  const editedIndex = editSheet.value;
  const zeroCostIndex = lines.findIndex(line => getSign(line.unitCost) === 0);

  async function startAdding() {
    // The supplier decides the suggested costs and whether they include tax.
    if (await form.trigger('supplierId')) {
      addSheet.open();
    }
  }

  function replaceEditedLine(...replacements) {
    field.onChange(
      lines.flatMap((line, index) =>
        index === editedIndex ? replacements : line,
      ),
    );
    editSheet.close();
  }

  const renderEditFooter = ({ line, isEmpty }) => (
    <Row gap="sm">
      <IconButton
        icon={TrashIcon}
        label={t('common.remove')}
        color="danger"
        onPress={replaceEditedLine}
      />
      {editedIndex < lines.length - 1 && (
        <Button
          title={t('purchasing.nextLine')}
          variant="secondary"
          flex={1}
          isDisabled={isEmpty}
          onPress={() => {
            replaceEditedLine(line);
            editSheet.openWith(editedIndex + 1);
          }}
        />
      )}
      <Button
        title={t('common.done')}
        flex={1}
        isDisabled={isEmpty}
        onPress={() => replaceEditedLine(line)}
      />
    </Row>
  );

  return (
    <>
      <LinesHeader
        lineCount={lines.length}
        pricesExcludeTax={pricesExcludeTax}
      />
      {errorMessage && (
        <Notice
          tone="danger"
          message={
            lines.length > 0 ? errorMessage : t('purchasing.itemsRequired')
          }
        />
      )}
      {zeroCostIndex !== -1 && (
        <Notice
          message={t('purchasing.missingCost', {
            name: lines[zeroCostIndex].name,
          })}
          onPress={() => editSheet.openWith(zeroCostIndex)}
        />
      )}
      <CreateCard title={t('purchasing.addItems')} onPress={startAdding} />
      {lines.length === 0 && repeatableLines.length > 0 && (
        <Button
          title={t('purchasing.repeatLastDelivery')}
          icon={RepeatIcon}
          variant="secondary"
          onPress={() => field.onChange(repeatableLines)}
        />
      )}
      {lines.length > 0 && (
        <ListCard>
          {lines.map((line, index) => (
            <PurchaseLineRow
              key={index}
              line={line}
              onPress={() => editSheet.openWith(index)}
            />
          ))}
          <PurchaseTotalRows
            {...calculatePurchaseTotals(lines, pricesExcludeTax)}
          />
        </ListCard>
      )}
      {addSheet.isOpen && (
        <AddDeliveryLinesSheet
          storeId={storeId}
          lines={lines}
          lastCosts={lastCosts}
          pricesExcludeTax={pricesExcludeTax}
          onAdd={line => field.onChange([...lines, line])}
          onClose={addSheet.close}
        />
      )}
      {editSheet.isOpen && (
        <DeliveryLineSheet
          key={editedIndex}
          initialLine={lines[editedIndex]}
          pricesExcludeTax={pricesExcludeTax}
          renderFooter={renderEditFooter}
          onClose={editSheet.close}
        />
      )}
    </>
  );
});
