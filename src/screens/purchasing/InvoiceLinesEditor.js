import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Button, LinkButton, ListCard, Row } from '../../components';
import { useAppStore, useDisclosure } from '../../hooks';
import { buildItemLine } from '../../models/purchasing/purchaseLines';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import { InvoiceLineSheet } from './InvoiceLineSheet';
import { LinesHeader } from './LinesHeader';
import { PurchaseLineRow } from './PurchaseLineRow';
import { PurchaseTotalRows } from './PurchaseTotalRows';

const COLLAPSED_LINE_COUNT = 5;

/** The lines of the invoice form. `onEdit` gets an edit for `recordLineEdit`. */
export const InvoiceLinesEditor = observer(function InvoiceLinesEditor({
  lines,
  totals,
  pricesExcludeTax,
  onEdit,
}) {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const [isExpanded, setIsExpanded] = useState(false);
  const itemSheet = useDisclosure();
  const lineSheet = useDisclosure();
  const shownLines = isExpanded
    ? lines
    : lines.filter(
        (line, index) => index < COLLAPSED_LINE_COUNT || line.isAdded,
      );
  const isNewLine = !lines.some(({ key }) => key === lineSheet.value?.key);

  function startLine(line) {
    itemSheet.close();
    lineSheet.openWith({ ...line, key: generateUuid(), isAdded: true });
  }

  function saveEdit(edit) {
    onEdit(edit);
    lineSheet.close();
  }

  return (
    <>
      <LinesHeader
        lineCount={lines.length}
        pricesExcludeTax={pricesExcludeTax}
      />
      {lines.length > 0 && (
        <ListCard>
          {shownLines.map(line => (
            <PurchaseLineRow
              key={line.key}
              line={line}
              onPress={() => lineSheet.openWith(line)}
            />
          ))}
          {shownLines.length < lines.length && (
            <LinkButton
              title={t('purchasing.showAllLines', { count: lines.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <PurchaseTotalRows {...totals} />
        </ListCard>
      )}
      <Row align="stretch">
        <Button
          title={t('purchasing.addItem')}
          variant="secondary"
          flex={1}
          onPress={itemSheet.open}
        />
        <Button
          title={t('purchasing.addCharge')}
          variant="secondary"
          flex={1}
          onPress={() =>
            startLine({
              itemId: null,
              unit: null,
              quantity: '1',
              taxRate: profile.business.defaultTaxRate,
            })
          }
        />
      </Row>
      {itemSheet.isOpen && (
        <ItemPickerSheet
          storeId={profile.currentStore.id}
          onSelect={item =>
            startLine(buildItemLine(item, { pricesExcludeTax }))
          }
          onClose={itemSheet.close}
        />
      )}
      {lineSheet.isOpen && (
        <InvoiceLineSheet
          line={lineSheet.value}
          pricesExcludeTax={pricesExcludeTax}
          onSave={saveEdit}
          onRemove={
            isNewLine
              ? undefined
              : () => saveEdit({ ...lineSheet.value, isRemoved: true })
          }
          onClose={lineSheet.close}
        />
      )}
    </>
  );
});
