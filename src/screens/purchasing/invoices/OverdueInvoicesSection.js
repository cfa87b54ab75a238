import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  RefreshErrorNotice,
  SectionHeader,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useQuery } from '../../../hooks';
import { InvoiceRow } from './InvoiceRow';

const PARAMS = { isOverdue: true, limit: 10 };

/** The overdue invoices, for Review. It renders nothing when there are none. */
export const OverdueInvoicesSection = observer(
  function OverdueInvoicesSection() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { purchasing } = useAppStore();
    const result = useQuery(purchasing.invoices, PARAMS);
    const openList = () =>
      navigation.push(ROUTES.PURCHASES, { tab: 'invoices', isOverdue: true });

    if (!result.data?.results.length) {
      return <RefreshErrorNotice result={result} />;
    }
    return (
      <>
        <SectionHeader
          title={t('purchasing.overdueInvoices')}
          actionTitle={t('common.seeAll')}
          onAction={result.data.nextCursor && openList}
        />
        <ListCard>
          {result.data.results.map(invoice => (
            <InvoiceRow key={invoice.id} invoice={invoice} showsSupplier />
          ))}
        </ListCard>
      </>
    );
  },
);
