import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../hooks';

export const UNCOVERED_SALE_FILTERS = {
  method: 'cash',
  status: 'completed',
  hasCashSession: false,
};

/** Points to the cash sales of `day` that were made while no till was open. */
export const UncoveredSalesNotice = observer(function UncoveredSalesNotice({
  storeId,
  day,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { sales } = useAppStore();
  const { data } = useQuery(sales.summary, {
    ...UNCOVERED_SALE_FILTERS,
    storeId,
    from: day,
    to: day,
  });

  return (
    data?.ticketCount > 0 && (
      <Notice
        message={t('cash.uncoveredNotice', {
          count: data.ticketCount,
          total: formatMoney(data.salesTotal),
        })}
        onPress={() =>
          navigation.navigate(ROUTES.UNCOVERED_SALES, { storeId, day })
        }
      />
    )
  );
});
