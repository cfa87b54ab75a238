import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import {
  Button,
  ListCard,
  ListRow,
  Row,
  SearchField,
  ShowMoreButton,
} from '../../../components';
import { useAppStore, useDisclosure, useRowLimit } from '../../../hooks';
import {
  buildItemLine,
  searchLines,
} from '../../../models/purchasing/purchaseLines';
import { ItemPickerSheet } from '../../items/ItemPickerSheet';
import { LinesHeader } from '../documents/LinesHeader';
import { PurchaseLineRow } from '../documents/PurchaseLineRow';
import { PurchaseTotalRows } from '../documents/PurchaseTotalRows';
import { InvoiceLineSheet } from './InvoiceLineSheet';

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
  const [search, setSearch] = useState('');
  const itemSheet = useDisclosure();
  const lineSheet = useDisclosure();
  const rowLimit = useRowLimit(
    searchLines(lines, search).filter(line => !line.isAdded),
    COLLAPSED_LINE_COUNT,
  );
  const shownLines = [
    ...rowLimit.shownRows,
    ...lines.filter(line => line.isAdded),
  ];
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
      {(lines.length > COLLAPSED_LINE_COUNT || search !== '') && (
        <SearchField
          placeholder={t('purchasing.searchLines')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {lines.length > 0 && (
        <ListCard>
          {shownLines.length === 0 && <ListRow title={t('common.noResults')} />}
          {shownLines.map(line => (
            <PurchaseLineRow
              key={line.key}
              line={line}
              onPress={() => lineSheet.openWith(line)}
            />
          ))}
          {rowLimit.hiddenCount > 0 && <ShowMoreButton rowLimit={rowLimit} />}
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
