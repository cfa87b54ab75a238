import { observer } from 'mobx-react-lite';

import { Card, ListSkeleton, PagedList } from '../../../components';
import { useAppStore, useQuery } from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { DebtFigures } from './DebtFigures';
import { InvoiceRow } from './InvoiceRow';

export const InvoiceList = observer(function InvoiceList({
  params,
  emptyState,
}) {
  const { purchasing } = useAppStore();
  const list = useQuery(purchasing.invoices, params, {
    keepsPreviousResult: true,
  });
  const summary = useQuery(purchasing.invoicesSummary, params, {
    keepsPreviousResult: true,
  });

  return (
    <PagedList
      result={combineResults(list, summary)}
      header={
        list.data?.results.length > 0 &&
        summary.data && (
          <Card>
            <DebtFigures {...summary.data} />
          </Card>
        )
      }
      skeleton={<ListSkeleton headerHeight={82} />}
      emptyState={emptyState}
      renderRow={invoice => <InvoiceRow invoice={invoice} showsSupplier />}
    />
  );
});
