import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow } from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useFormatter } from '../../../hooks';
import { getSign } from '../../../utils/money';
import { PartyDirectory } from '../../parties/PartyDirectory';
import { DebtFigures } from '../invoices/DebtFigures';
import { FirstSupplierPrompt } from './FirstSupplierPrompt';

export const SupplierListScreen = observer(function SupplierListScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { purchasing } = useAppStore();
  const openForm = () => navigation.navigate(ROUTES.SUPPLIER_FORM);

  return (
    <PartyDirectory
      title={t('purchasing.suppliers')}
      query={purchasing.suppliers}
      createTitle={t('purchasing.newSupplier')}
      onCreate={openForm}
      summaryQuery={purchasing.invoicesSummary}
      renderSummary={summary => <DebtFigures {...summary} />}
      renderRow={supplier => (
        <ListRow
          leading={<IconTile name={supplier.name} tone="indigo" />}
          title={supplier.name}
          subtitle={
            supplier.uninvoicedNoteCount > 0
              ? t('purchasing.notesToInvoice', {
                  count: supplier.uninvoicedNoteCount,
                })
              : t('purchasing.terms', { count: supplier.termsDays })
          }
          value={formatMoney(supplier.balance)}
          valueColor={getSign(supplier.balance) > 0 ? 'text' : 'muted'}
          badge={
            getSign(supplier.overdueTotal) > 0 && (
              <Badge
                title={t('purchasing.overdueAmount', {
                  amount: formatMoney(supplier.overdueTotal),
                })}
                tone="danger"
              />
            )
          }
          onPress={() =>
            navigation.navigate(ROUTES.SUPPLIER_DETAIL, {
              supplierId: supplier.id,
            })
          }
        />
      )}
      emptyState={<FirstSupplierPrompt onCreate={openForm} />}
    />
  );
});
